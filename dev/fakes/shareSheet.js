/** @returns {import('@/device/shareSheet').ShareSheetService} Shows the text, ready to copy. */
export function createFakeShareSheet() {
	return {
		async shareText(text) {
			window.prompt('A phone would open its share sheet with this text:', text);
		},
	};
}
