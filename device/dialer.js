import { openURL } from 'expo-linking';

/**
 * @typedef {object} DialerService
 * @property {(phone: string) => Promise<unknown>} dialNumber Rejects if the device cannot call.
 */

/** @type {DialerService} */
export const dialer = {
	dialNumber: (phone) => openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),
};
