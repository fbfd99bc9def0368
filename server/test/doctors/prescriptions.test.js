import { describe, expect, it } from 'vitest';

import {
	createActiveConsult,
	createDoctor,
	fetchConsult,
	OTHER_PHARMACY,
	PHARMACY,
	postDoctorAction,
	postPrescription,
} from '../support/consults.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { joinConsult, recordEvents } from '../support/sockets.js';

const server = setUpTestServer();

async function createPrescribedConsult() {
	const consult = await createActiveConsult(server);
	const { body } = await postPrescription(consult).expect(201);
	return { ...consult, prescriptionId: body.id };
}

function confirmSent({ doctor, prescriptionId }, pharmacy = PHARMACY) {
	return doctor.request.post(`/doctor/prescriptions/${prescriptionId}/sent`).send({ pharmacy });
}

function changePharmacy({ patient, consultId }) {
	return patient.request.put(`/consults/${consultId}/pharmacy`).send(OTHER_PHARMACY);
}

it('lists the formulary with RXCUIs', async () => {
	const doctor = await createDoctor(server);

	const { body } = await doctor.request.get('/doctor/formulary');

	expect(body).toContainEqual({
		rxcui: '808917',
		drugName: 'Fosfomycin 3 g granules',
		reasons: ['uti'],
	});
});

describe('a new prescription', () => {
	it('is not sent yet', async () => {
		const { prescriptions } = await fetchConsult(await createPrescribedConsult());

		expect(prescriptions).toMatchObject([{ rxcui: '808917', pharmacy: PHARMACY, sentAt: null }]);
	});

	it('is stored once for a repeated id', async () => {
		const consult = await createPrescribedConsult();

		await postPrescription(consult, { id: consult.prescriptionId }).expect(201);

		expect((await fetchConsult(consult)).prescriptions).toHaveLength(1);
	});

	it("cannot replace another consult's prescription", async () => {
		const { prescriptionId } = await createPrescribedConsult();

		const response = await postPrescription(await createActiveConsult(server), {
			id: prescriptionId,
		});

		expect(response.status).toBe(409);
	});

	it.each([{ rxcui: 'abc' }, { refills: 13 }, { dose: ' ' }])(
		'is refused with %j',
		async (fields) => {
			const response = await postPrescription(await createActiveConsult(server), fields);

			expect(response.status).toBe(400);
		},
	);

	it("stays on the doctor's list after the consult closes", async () => {
		const consult = await createPrescribedConsult();
		await postDoctorAction(consult, 'close', { summary: 'Rest.' });

		const { body } = await consult.doctor.request.get('/doctor/consults');

		expect(body).toMatchObject([{ status: 'closed', unsentPrescriptionCount: 1 }]);
	});

	it('can be withdrawn', async () => {
		const consult = await createPrescribedConsult();

		await consult.doctor.request.delete(`/doctor/prescriptions/${consult.prescriptionId}`);

		expect((await fetchConsult(consult)).prescriptions).toEqual([]);
	});

	it('is deleted when the consult is released', async () => {
		const consult = await createPrescribedConsult();

		await postDoctorAction(consult, 'release');

		expect((await fetchConsult(consult)).prescriptions).toEqual([]);
	});

	it('follows a change of pharmacy', async () => {
		const consult = await createPrescribedConsult();

		await changePharmacy(consult);

		expect((await fetchConsult(consult)).prescriptions[0].pharmacy).toEqual(OTHER_PHARMACY);
	});
});

describe('confirming the call', () => {
	it('emits prescription:new with sentAt', async () => {
		const consult = await createPrescribedConsult();
		const socket = await joinConsult(server.url, consult.patient, consult.consultId);
		const events = recordEvents(socket, 'prescription:new');

		await confirmSent(consult);

		await expect.poll(() => events.at(-1)).toMatchObject({ sentAt: expect.any(String) });
	});

	it("removes a closed consult from the doctor's list", async () => {
		const consult = await createPrescribedConsult();
		await postDoctorAction(consult, 'close', { summary: 'Rest.' });

		await confirmSent(consult);

		await consult.doctor.request.get('/doctor/consults').expect([]);
	});

	it('is refused if the patient changed the pharmacy during the call', async () => {
		const consult = await createPrescribedConsult();
		await changePharmacy(consult);

		const { body } = await confirmSent(consult, PHARMACY);

		expect(body.error.code).toBe('pharmacy_changed');
	});

	it('is refused to another doctor', async () => {
		const { prescriptionId } = await createPrescribedConsult();

		const response = await confirmSent({ doctor: await createDoctor(server), prescriptionId });

		expect(response.status).toBe(404);
	});

	it('prevents a change of pharmacy', async () => {
		const consult = await createPrescribedConsult();

		await confirmSent(consult);

		await changePharmacy(consult).expect(409);
	});

	it('prevents a withdrawal', async () => {
		const { doctor, prescriptionId } = await createPrescribedConsult();

		await confirmSent({ doctor, prescriptionId });

		await doctor.request.delete(`/doctor/prescriptions/${prescriptionId}`).expect(409);
	});

	it('records one audit event for repeated requests', async () => {
		const consult = await createPrescribedConsult();

		await confirmSent(consult);
		await confirmSent(consult);

		const { rows } = await server.pool.query(
			'SELECT action FROM audit_events WHERE subject_id = $1 ORDER BY id',
			[consult.prescriptionId],
		);
		expect(rows).toEqual([{ action: 'prescription.create' }, { action: 'prescription.send' }]);
	});
});
