import { create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** @typedef {import('axios').AxiosInstance} ApiClient */
/** @typedef {import('./schema').components['schemas']} Schemas */

/** A failed request. `code` is the server's error code, or `offline` if there was no response. */
export class RequestError extends Error {
	/** @param {import('axios').AxiosError<Schemas['ErrorBody']>} axiosError */
	constructor({ response, message }) {
		const serverError = response?.data?.error;
		super(serverError?.message ?? message);
		this.code = response ? (serverError?.code ?? 'internal_error') : 'offline';
		this.status = response?.status;
		this.details = serverError?.details;
	}
}

/**
 * @param {string} baseUrl
 * @returns {ApiClient} A client that sends no token, and rejects with `RequestError`.
 */
export function createPublicClient(baseUrl) {
	const client = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
	client.interceptors.response.use(undefined, (error) => {
		throw error.isAxiosError ? new RequestError(error) : error;
	});
	return client;
}

/**
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {() => Promise<string>} options.getToken
 * @param {() => AbortSignal} options.getSignal For requests that have no signal of their own.
 * @param {(refusedToken: string) => Promise<void>} options.onUnauthorized
 * @returns {ApiClient} A client that sends the bearer token, and rejects with `RequestError`.
 */
export function createApiClient({ baseUrl, getToken, getSignal, onUnauthorized }) {
	const client = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
	client.interceptors.request.use(async (config) => {
		config.signal ??= getSignal();
		config.headers.Authorization = `Bearer ${await getToken()}`;
		return config;
	});
	client.interceptors.response.use(undefined, async (error) => {
		if (!error.isAxiosError) throw error;
		if (error.response?.status === 401) {
			await onUnauthorized(error.config.headers.Authorization.replace('Bearer ', ''));
		}
		throw new RequestError(error);
	});
	return client;
}
