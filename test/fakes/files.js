/**
 * @param {string | Uint8Array} content
 * @param {number} [chunkSize]
 * @returns {AsyncGenerator<Uint8Array>}
 */
export async function* splitIntoChunks(content, chunkSize = 65_536) {
	const bytes = new Uint8Array(Buffer.from(content));
	for (let offset = 0; offset < bytes.length; offset += chunkSize) {
		yield bytes.slice(offset, offset + chunkSize);
	}
}

/**
 * @param {string} name
 * @param {string | Uint8Array} content
 * @returns {import('@/device/files').PickedFile}
 */
export function createPickedFile(name, content) {
	return {
		name,
		size: Buffer.byteLength(content),
		readChunks: jest.fn((chunkSize) => splitIntoChunks(content, chunkSize)),
		removeCopy: jest.fn(),
	};
}

/** @returns {import('@/device/files').FilesService} Mocks. By default, the user cancels the picker. */
export function createFakeFiles() {
	return {
		pickFile: jest.fn(async () => null),
		shareText: jest.fn(async () => {}),
		sharePdf: jest.fn(async () => {}),
		removeTemporaryFiles: jest.fn(),
	};
}
