import { AxiosError, getAdapter } from 'axios';

import { createStore } from '@/store/createStore';
import { saveDayLogs } from '@/store/dayLogActions';
import { selectDayLogs } from '@/store/dayLogsSlice';
import { updateProfile } from '@/store/profileSlice';
import { syncRecords } from '@/store/sync/syncRecords';

import { createTestServices } from '../createTestServices';

/** @typedef {Awaited<ReturnType<typeof launchPhone>>} Phone */
/** @typedef {(send: () => Promise<object>, route: string) => Promise<object>} Transport */

/** @type {Transport} */
export function deliverRequest(send) {
	return send();
}

/** @type {Transport} */
export async function dropRequest() {
	throw new AxiosError('Network Error');
}

/** @type {Transport} */
export async function dropResponse(send) {
	await send();
	return dropRequest();
}

/**
 * @param {string} targetRoute A method and a path, such as `PUT /sync/day-logs`.
 * @param {Transport} transport
 * @returns {Transport} Uses `transport` for the first request to `targetRoute` only.
 */
export function interceptOnce(targetRoute, transport) {
	let isUsed = false;
	return (send, route) => {
		if (isUsed || route !== targetRoute) return send();
		isUsed = true;
		return transport(send, route);
	};
}

async function launchPhone(services) {
	const { store, api, persistence } = await createStore(services);
	const phone = {
		services,
		persistence,
		client: api.client,
		dispatch: store.dispatch,
		getState: store.getState,
		/** The route of every request so far. */
		routes: [],
		/** Replace it to inject a fault or a race. */
		transport: deliverRequest,
		sync: () => store.dispatch(syncRecords()),
		saveNotes: (date, notes) => store.dispatch(saveDayLogs([{ date, notes }])),
		listNotes: () => selectDayLogs(store.getState()).map((dayLog) => dayLog.notes),
	};
	for (const client of [api.client, api.publicClient]) {
		client.defaults.adapter = (config) => {
			const route = `${config.method.toUpperCase()} ${config.url}`;
			phone.routes.push(route);
			return phone.transport(() => getAdapter('http')(config), route);
		};
	}
	return phone;
}

/**
 * @param {string} apiUrl
 * @param {Partial<import('@/store/profileSlice').Profile>} [profile]
 * @returns {Promise<Phone>} The real store after onboarding in Remote mode, with no account yet.
 */
export async function createPhone(apiUrl, profile) {
	const phone = await launchPhone({ ...createTestServices(), apiUrl });
	phone.dispatch(updateProfile({ isOnboarded: true, storageMode: 'remote', ...profile }));
	return phone;
}

/**
 * @param {Phone} firstPhone It must have an account.
 * @returns {Promise<Phone>} A phone with no records, on the same account.
 */
export async function addPhone(firstPhone) {
	const { apiUrl, secureStore } = firstPhone.services;
	const phone = await createPhone(apiUrl, { userId: firstPhone.getState().profile.userId });
	await phone.services.secureStore.setItem('accessToken', await secureStore.getItem('accessToken'));
	return phone;
}

/**
 * @param {string} apiUrl
 * @param {number} phoneCount
 * @returns {Promise<Phone[]>} Phones that have each synced with one new account.
 */
export async function createSyncedPhones(apiUrl, phoneCount) {
	const phones = [];
	while (phones.length < phoneCount) {
		const phone = await (phones.length === 0 ? createPhone(apiUrl) : addPhone(phones[0]));
		await phone.sync().unwrap();
		phones.push(phone);
	}
	return phones;
}

/**
 * @param {Phone} phone
 * @returns {Promise<Phone>} A new store on the storage of `phone`.
 */
export async function restartPhone(phone) {
	await phone.persistence.flush();
	return launchPhone(phone.services);
}
