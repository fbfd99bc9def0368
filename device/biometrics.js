import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/**
 * @typedef {object} BiometricsService
 * @property {() => Promise<boolean>} checkAvailability Whether a face or fingerprint can be used now.
 * @property {(labels: { promptMessage: string, cancelLabel: string }) => Promise<boolean>} authenticateUser
 *   Never accepts the phone's passcode, which other people may know.
 */

/** @type {BiometricsService} */
export const biometrics = {
	async checkAvailability() {
		return (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
	},

	async authenticateUser(labels) {
		const { success } = await authenticateAsync({
			...labels,
			disableDeviceFallback: true,
			// An empty label hides the iOS passcode button.
			fallbackLabel: '',
			// Android's weak class includes camera-only face unlock.
			biometricsSecurityLevel: 'strong',
		});
		return success;
	},
};
