import { openAuthSessionAsync } from 'expo-web-browser';

import { PAYMENT_RETURN_URL } from '@/constants/links';

/**
 * @typedef {object} CheckoutBrowserService
 * @property {(url: string) => Promise<unknown>} openCheckout Resolves when the page closes.
 */

/** @type {CheckoutBrowserService} */
export const checkoutBrowser = {
	// An ephemeral session shares no cookies with Safari, and skips the iOS sign-in prompt.
	openCheckout: (url) =>
		openAuthSessionAsync(url, PAYMENT_RETURN_URL, { preferEphemeralSession: true }),
};
