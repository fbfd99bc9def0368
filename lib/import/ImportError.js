/** A source that cannot be imported. `code` is a key of `transfer.errors`. */
export class ImportError extends Error {
	/**
	 * @param {string} code
	 * @param {{ cause?: Error } & Record<string, unknown>} [details] The values that the user's
	 *   message names, and the underlying error.
	 */
	constructor(code, { cause, ...details } = {}) {
		super(`Import failed with code ${code}`, { cause });
		this.code = code;
		this.details = details;
	}
}
