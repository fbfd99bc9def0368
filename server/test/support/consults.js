import { randomUUID } from 'node:crypto';

import { upsertDoctor } from '../../src/doctors/repository.js';

/** @typedef {Awaited<ReturnType<typeof import('./testServer.js').startTestServer>>} TestServer */

/**
 * @typedef {object} TestConsult
 * @property {string} consultId
 * @property {string} paymentId Also the id of the fake gateway's checkout.
 * @property {object} request The body that created the consult.
 * @property {object} patient
 * @property {object} [doctor]
 */

export const PHARMACY = { name: 'Elm Pharmacy', address: '1 Elm St', phone: '614-555-0100' };
export const OTHER_PHARMACY = { name: 'Oak Pharmacy', address: '2 Oak St', phone: '614-555-0101' };

/**
 * @param {object} [intakeFields]
 * @returns {object} A body for `POST /consults`.
 */
export function buildConsultRequest(intakeFields) {
	const intake = {
		name: 'Riley Chen',
		birthDate: '2001-04-09',
		state: 'OH',
		phone: '',
		allergies: 'None',
		medicines: 'None',
		conditions: '',
		hasConsented: true,
		redFlags: [],
		answers: { urinarySymptoms: ['burning'], duration: 'upTo2Days' },
		...intakeFields,
	};
	return { id: randomUUID(), reason: 'uti', intake, pharmacy: PHARMACY, expectedPriceCents: 1500 };
}

/**
 * @param {TestServer} server
 * @param {string[]} [states]
 * @returns {Promise<object>} A user from `server.createUser`, with its `email`.
 */
export async function createDoctor(server, states = ['OH']) {
	const email = `${randomUUID()}@sorrel.test`;
	const doctor = await server.createUser({ email, role: 'doctor' });
	const credentials = { name: 'Dr. Ito', certification: 'Family Medicine', npi: '1234567893' };
	await upsertDoctor(server.pool, { ...credentials, id: doctor.id, states });
	return { ...doctor, email };
}

/**
 * @param {TestServer} server
 * @param {{ state?: string, email?: string }} [patientFields]
 * @returns {Promise<TestConsult>} Its `doctor` is licensed in `state`.
 */
export async function createUnpaidConsult(server, { state = 'OH', email } = {}) {
	const doctor = await createDoctor(server, [state]);
	const patient = await server.createUser({ email });
	const request = buildConsultRequest({ state });
	const { body } = await patient.request.post('/consults').send(request).expect(201);
	return { consultId: request.id, paymentId: body.payment.id, request, patient, doctor };
}

/**
 * @param {TestServer} server
 * @param {Pick<TestConsult, 'patient' | 'paymentId'>} consult
 * @param {'approved' | 'declined'} outcome
 */
export async function completePayment(server, { patient, paymentId }, outcome) {
	await server.paymentGateway.completeCheckout(paymentId, outcome);
	await patient.request.post(`/payments/${paymentId}/settle`).expect(200);
}

/** @type {typeof createUnpaidConsult} */
export async function createWaitingConsult(server, patientFields) {
	const consult = await createUnpaidConsult(server, patientFields);
	await completePayment(server, consult, 'approved');
	return consult;
}

/** @type {typeof createUnpaidConsult} */
export async function createActiveConsult(server, patientFields) {
	const consult = await createWaitingConsult(server, patientFields);
	await postDoctorAction(consult, 'claim').expect(204);
	return consult;
}

/**
 * @param {Pick<TestConsult, 'doctor' | 'consultId'>} consult
 * @param {'claim' | 'release' | 'close' | 'prescriptions'} action
 * @param {object} [body]
 * @returns {import('supertest').Test}
 */
export function postDoctorAction({ doctor, consultId }, action, body) {
	return doctor.request.post(`/doctor/consults/${consultId}/${action}`).send(body);
}

/** @returns {object} A body for `POST /doctor/consults/{consultId}/prescriptions`. */
export function buildPrescriptionRequest() {
	return {
		id: randomUUID(),
		drugName: 'Fosfomycin 3 g granules',
		rxcui: '808917',
		dose: 'Take once',
		quantity: '1 packet',
		refills: 0,
	};
}

/**
 * @param {TestConsult} consult
 * @param {object} [fields]
 * @returns {import('supertest').Test}
 */
export function postPrescription(consult, fields) {
	return postDoctorAction(consult, 'prescriptions', { ...buildPrescriptionRequest(), ...fields });
}

/**
 * @param {Pick<TestConsult, 'patient' | 'consultId'>} consult
 * @returns {Promise<object>} The consult as its patient reads it.
 */
export async function fetchConsult({ patient, consultId }) {
	const { body } = await patient.request.get(`/consults/${consultId}`).expect(200);
	return body;
}
