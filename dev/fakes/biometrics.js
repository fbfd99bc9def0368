/** @returns {import('@/device/biometrics').BiometricsService} A browser dialog decides the result. */
export function createFakeBiometrics() {
	return {
		checkAvailability: async () => true,
		authenticateUser: async ({ promptMessage }) =>
			window.confirm(`${promptMessage}: accept the fake fingerprint?`),
	};
}
