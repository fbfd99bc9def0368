/** @returns {import('@/device/screenPrivacy').ScreenPrivacyService} A browser has no app switcher. */
export function createFakeScreenPrivacy() {
	return { setPreviewHidden: async () => {} };
}
