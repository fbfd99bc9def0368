/**
 * @returns {import('@/device/biometrics').BiometricsService & { isRecognized: boolean }} Set
 *   `isRecognized` to choose the result of the prompt.
 */
export function createFakeBiometrics() {
	const biometrics = {
		isRecognized: true,
		checkAvailability: async () => true,
		authenticateUser: async () => biometrics.isRecognized,
	};
	return biometrics;
}
