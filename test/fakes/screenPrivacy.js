/** @returns {import('@/device/screenPrivacy').ScreenPrivacyService & { isPreviewHidden: boolean }} */
export function createFakeScreenPrivacy() {
	const screenPrivacy = {
		isPreviewHidden: false,
		async setPreviewHidden(isHidden) {
			screenPrivacy.isPreviewHidden = isHidden;
		},
	};
	return screenPrivacy;
}
