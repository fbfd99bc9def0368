const STATUS_BY_CODE = {
	invalid_request: 400,
	unauthorized: 401,
	forbidden: 403,
	not_found: 404,
	method_not_allowed: 405,
	payload_too_large: 413,
	unsupported_media_type: 415,
	rate_limited: 429,
	internal_error: 500,
	database_unavailable: 503,
};

/** An error whose code, message and details are safe to send to the client. */
export class ApiError extends Error {
	/**
	 * @param {keyof typeof STATUS_BY_CODE} code
	 * @param {string} message
	 * @param {object} [details]
	 */
	constructor(code, message, details) {
		super(message);
		this.code = code;
		this.status = STATUS_BY_CODE[code];
		this.details = details;
	}
}
