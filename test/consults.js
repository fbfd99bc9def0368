import { act } from 'expo-router/testing-library';

import { SECURE_KEYS } from '@/constants/secureKeys';
import { updateProfile } from '@/store/profileSlice';

import { getLatestSocket } from './fakes/socketClient';
import { advanceTime, renderApp } from './renderApp';

const TIMESTAMP = '2026-06-15T19:00:00.000Z';

export const PHARMACY = {
	name: 'Elm Pharmacy',
	address: '1 Elm St',
	phone: '614-555-0100',
	hours: 'Open 24 hours',
};

export const PRESCRIPTION = {
	id: 'prescription-1',
	doctorName: 'Dr. Ito',
	drugName: 'Fosfomycin 3 g granules',
	rxcui: '808917',
	dose: 'Take once',
	quantity: '1 packet',
	refills: 0,
	pharmacy: PHARMACY,
	sentAt: null,
	createdAt: TIMESTAMP,
};

export const INTAKE = {
	name: 'Riley Chen',
	birthDate: '2001-04-09',
	state: 'OH',
	phone: '',
	allergies: 'Sulfa',
	medicines: 'None',
	conditions: '',
	hasConsented: true,
	redFlags: [],
	answers: {
		urinarySymptoms: ['burning'],
		duration: 'upTo2Days',
		utiHistory: ['g6pd'],
		pregnancyChance: 'notPregnant',
		breastfeeding: 'no',
		details: '',
	},
};

/**
 * @param {object} [fields]
 * @returns {import('@/api/client').Schemas['Consult']} Active, with the id `consult-1`.
 */
export function buildConsult(fields) {
	return {
		id: 'consult-1',
		reference: 'A1B2C3D4',
		status: 'active',
		reason: 'uti',
		doctor: { name: 'Dr. Ito', certification: 'Family Medicine', npi: '1234567893' },
		intake: INTAKE,
		pharmacy: PHARMACY,
		canChangePharmacy: true,
		priceCents: 1500,
		waitingSince: TIMESTAMP,
		isWaitOverdue: false,
		summary: null,
		prescriptions: [],
		createdAt: TIMESTAMP,
		...fields,
	};
}

/**
 * @param {number} sequence
 * @param {string} text
 * @returns {import('@/api/client').Schemas['ChatMessage']} A message from the doctor.
 */
export function buildMessage(sequence, text) {
	return { id: `message-${sequence}`, sequence, text, senderRole: 'doctor', createdAt: TIMESTAMP };
}

/**
 * Launches the app with a stored token, and waits for its socket to connect.
 *
 * @param {Parameters<typeof renderApp>[0] & { role?: string }} options
 * @returns {ReturnType<typeof renderApp>}
 */
export async function renderSignedInApp({ role = 'user', ...options }) {
	const storeToken = (dispatch, getState, { services }) =>
		services.secureStore.setItem(SECURE_KEYS.accessToken, 'first-token');
	const actions = [updateProfile({ userId: 'user-1', role }), storeToken];
	const app = await renderApp({ actions, ...options });
	await advanceTime();
	await advanceTime();
	await advanceTime();
	return app;
}

/**
 * @param {string} eventName
 * @param {object} [payload]
 */
export async function receiveSocketEvent(eventName, payload) {
	act(() => getLatestSocket().receiveEvent(eventName, payload));
	await advanceTime();
}
