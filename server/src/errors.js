const STATUS_BY_CODE = {
	invalid_request: 400,
	invalid_code: 400,
	unauthorized: 401,
	forbidden: 403,
	not_found: 404,
	method_not_allowed: 405,
	email_taken: 409,
	invalid_status: 409,
	price_changed: 409,
	cart_changed: 409,
	storage_mode_local: 409,
	version_conflict: 409,
	limit_reached: 409,
	consult_open: 409,
	pharmacy_changed: 409,
	share_revoked: 410,
	payload_too_large: 413,
	unsupported_media_type: 415,
	clock_skew: 422,
	state_not_covered: 422,
	rate_limited: 429,
	internal_error: 500,
	mail_failed: 502,
	payment_gateway_failed: 502,
	database_unavailable: 503,
	payments_unavailable: 503,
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
