/** @returns {import('@/device/shareSheet').ShareSheetService & { sharedTexts: string[] }} */
export function createFakeShareSheet() {
	const sharedTexts = [];
	return {
		sharedTexts,
		async shareText(text) {
			sharedTexts.push(text);
		},
	};
}
