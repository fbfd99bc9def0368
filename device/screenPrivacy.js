import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/**
 * @typedef {object} ScreenPrivacyService
 * @property {(isHidden: boolean) => Promise<void>} setPreviewHidden Hides the app's content in the
 *   app switcher. On Android this also blocks screenshots.
 */

function setIosPreviewHidden(isHidden) {
	return isHidden
		? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
		: ScreenCapture.disableAppSwitcherProtectionAsync();
}

async function setAndroidPreviewHidden(isHidden) {
	// The library skips a repeated call, but a recreated Activity has a new, unprotected window.
	await ScreenCapture.allowScreenCaptureAsync();
	if (isHidden) await ScreenCapture.preventScreenCaptureAsync();
}

/** @type {ScreenPrivacyService} */
export const screenPrivacy = {
	setPreviewHidden: Platform.OS === 'ios' ? setIosPreviewHidden : setAndroidPreviewHidden,
};
