import { openURL } from 'expo-linking';

/**
 * @typedef {object} DialerService Both functions reject if the device has no app for them.
 * @property {(phone: string) => Promise<unknown>} dialNumber
 * @property {(phone: string) => Promise<unknown>} textNumber
 */

function removePunctuation(phone) {
	return phone.replace(/[^\d+]/g, '');
}

/** @type {DialerService} */
export const dialer = {
	dialNumber: (phone) => openURL(`tel:${removePunctuation(phone)}`),
	textNumber: (phone) => openURL(`sms:${removePunctuation(phone)}`),
};
