import { setStringAsync } from 'expo-clipboard';

/**
 * @typedef {object} ClipboardService
 * @property {(text: string) => Promise<void>} copyText Rejects if `text` was not copied.
 */

/** @type {ClipboardService} */
export const clipboard = {
	async copyText(text) {
		const isCopied = await setStringAsync(text);
		if (!isCopied) throw new Error('setStringAsync did not write to the clipboard');
	},
};
