async function* readChunks(file, chunkSize) {
	for (let offset = 0; offset < file.size; offset += chunkSize) {
		yield new Uint8Array(await file.slice(offset, offset + chunkSize).arrayBuffer());
	}
}

function openFileInput() {
	const input = document.createElement('input');
	input.type = 'file';
	return new Promise((resolve) => {
		input.addEventListener('change', () => resolve(input.files[0]));
		input.addEventListener('cancel', () => resolve(null));
		input.click();
	});
}

function downloadText(name, text) {
	const link = document.createElement('a');
	link.href = URL.createObjectURL(new Blob([text]));
	link.download = name;
	link.click();
	URL.revokeObjectURL(link.href);
}

/**
 * Picks with a file input and shares by downloading. A report downloads as its HTML.
 *
 * @returns {import('@/device/files').FilesService}
 */
export function createFakeFiles() {
	return {
		async pickFile() {
			const file = await openFileInput();
			if (!file) return null;
			return {
				name: file.name,
				size: file.size,
				readChunks: (chunkSize) => readChunks(file, chunkSize),
				removeCopy() {},
			};
		},
		shareText: async ({ name, text }) => downloadText(name, text),
		sharePdf: async ({ name, html }) => downloadText(name.replace(/pdf$/, 'html'), html),
		removeTemporaryFiles() {},
	};
}
