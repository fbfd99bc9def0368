import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import ServicesProvider from '@/context/ServicesProvider';
import { createStore } from '@/store/createStore';
import { putDayLogs } from '@/store/dayLogsSlice';
import { updateProfile } from '@/store/profileSlice';
import { stampRecord } from '@/store/records';

import { createTestServices } from './createTestServices';

const SETTLE_TIME_MS = 50;

/** @param {number} durationMs Fake time to run, with the promises and renders that it causes. */
export async function advanceTime(durationMs = SETTLE_TIME_MS) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function seedStorage(services, actions) {
	const { store, persistence } = await createStore(services);
	for (const action of actions) await store.dispatch(action);
	await persistence.flush();
}

/**
 * Launches the whole app on fake services, a fake clock and a mock HTTP adapter.
 *
 * @param {object} [options]
 * @param {string} [options.url]
 * @param {string} [options.now] Local time in America/Los_Angeles.
 * @param {boolean} [options.isOnboarded]
 * @param {import('@/constants/dayLog').DayLog[]} [options.dayLogs] Stored before the launch.
 * @param {object[]} [options.actions] Dispatched and stored before the launch.
 * @param {(http: MockAdapter) => void} [options.mockHttp] Registers responses before the launch.
 * @param {object} [options.services] Pass those of an earlier launch to restart the app.
 * @returns {Promise<{ services: object, http: MockAdapter, readState: () => Promise<object> }>}
 *   `readState` loads the state that the next launch would see.
 */
export async function renderApp({
	url = '/',
	now = '2026-06-15T12:00',
	isOnboarded = true,
	dayLogs = [],
	actions = [],
	mockHttp,
	services = createTestServices(),
} = {}) {
	jest.useFakeTimers({ now: new Date(now) });
	const http = new MockAdapter(axios);
	mockHttp?.(http);
	if (isOnboarded) {
		await seedStorage(services, [
			updateProfile({ isOnboarded }),
			putDayLogs(dayLogs.map(stampRecord)),
			...actions,
		]);
	}

	const wrapper = ({ children }) => (
		<ServicesProvider services={services}>{children}</ServicesProvider>
	);
	renderRouter('./app', { initialUrl: url, wrapper });
	// The first pass loads storage, and the second runs the effects of the first screen.
	await advanceTime();
	await advanceTime();

	async function readState() {
		await advanceTime();
		const { store } = await createStore(services);
		return store.getState();
	}

	return { services, http, readState };
}

/**
 * @param {string} role
 * @param {string | RegExp} name
 */
export async function pressRole(role, name) {
	const element = await screen.findByRole(role, { name });
	// The braces discard the handler's promise, which may wait for a dialog.
	await act(async () => {
		fireEvent.press(element);
	});
	await advanceTime();
}

/** @param {string | RegExp} name */
export function pressButton(name) {
	return pressRole('button', name);
}

/**
 * @param {string | RegExp} label
 * @param {string} text
 */
export async function enterText(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
	await advanceTime();
}

/**
 * @param {string | RegExp} name
 * @param {boolean} isOn
 */
export async function setSwitch(name, isOn) {
	fireEvent(await screen.findByRole('switch', { name }), 'valueChange', isOn);
	await advanceTime();
}
