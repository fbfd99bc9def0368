import { Share } from 'react-native';

/**
 * @typedef {object} ShareSheetService
 * @property {(text: string) => Promise<void>} shareText Offers `text` to other apps.
 */

/** @type {ShareSheetService} */
export const shareSheet = {
	async shareText(text) {
		await Share.share({ message: text });
	},
};
