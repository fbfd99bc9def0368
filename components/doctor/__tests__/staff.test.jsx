import { screen } from 'expo-router/testing-library';

import {
	buildConsult,
	INTAKE,
	PHARMACY,
	PRESCRIPTION,
	receiveSocketEvent,
	renderSignedInApp,
} from '@/test/consults';
import { enterText, pressButton, pressRole } from '@/test/renderApp';

jest.mock('socket.io-client', () => require('@/test/fakes/socketClient'));

const QUEUE = [{ id: 'consult-1', reason: 'uti', state: 'OH', queuedAt: '2026-06-15T18:56:00Z' }];

function renderDoctorApp(url, { queue = [], ...consultFields } = {}) {
	return renderSignedInApp({
		role: 'doctor',
		url,
		mockHttp(http) {
			http.onGet('/doctor/queue').reply(200, queue);
			http.onGet('/consults/consult-1').reply(200, buildConsult(consultFields));
			http.onGet(/\/(consults|messages|formulary)$/).reply(200, []);
			http.onPost(/\/prescriptions/).reply(200);
		},
	});
}

describe('the queue', () => {
	it('shows a new patient on queue:changed', async () => {
		const { http } = await renderDoctorApp('/doctor');
		http.onGet('/doctor/queue').reply(200, QUEUE);

		await receiveSocketEvent('queue:changed');

		expect(screen.getByText('Ohio · 4 min')).toBeOnTheScreen();
	});

	it('explains a claim that another doctor won', async () => {
		const { http } = await renderDoctorApp('/doctor', { queue: QUEUE });
		http.onPost(/claim$/).reply(409, { error: { code: 'invalid_status' } });

		await pressButton('Claim UTI visit in Ohio');

		expect(screen.getByText(/Another doctor may have claimed it/)).toBeOnTheScreen();
	});
});

describe('a claimed consult', () => {
	it("shows the patient's red flags", async () => {
		await renderDoctorApp('/doctor/consult-1', { intake: { ...INTAKE, redFlags: ['selfHarm'] } });

		expect(screen.getByText('Thoughts of hurting yourself')).toBeOnTheScreen();
	});

	it('hides the patient once the claim has timed out', async () => {
		const { http } = await renderDoctorApp('/doctor/consult-1');
		http.onGet('/consults/consult-1').reply(404, { error: { code: 'not_found' } });

		await receiveSocketEvent('consult:status', { status: 'waiting' });

		expect(screen.getByText(/no longer yours/)).toBeOnTheScreen();
		expect(screen.queryByText('Riley Chen')).toBeNull();
	});

	it('prescribes a drug from outside the formulary', async () => {
		const { http } = await renderDoctorApp('/doctor/consult-1/prescribe');
		await pressRole('radio', 'Another drug');
		await enterText('Name, strength and form', 'Fluconazole 150 mg tablet');
		await enterText('RXCUI', '197699');
		await enterText('Dose and directions', 'Take once');
		await enterText('Quantity', '1 tablet');

		await pressButton('Save');

		expect(JSON.parse(http.history.post[0].data)).toEqual({
			id: expect.any(String),
			drugName: 'Fluconazole 150 mg tablet',
			rxcui: '197699',
			dose: 'Take once',
			quantity: '1 tablet',
			refills: 0,
		});
	});
});

describe('phoning a prescription in', () => {
	it('confirms the pharmacy that was called', async () => {
		const { http } = await renderDoctorApp('/doctor/consult-1', { prescriptions: [PRESCRIPTION] });
		await pressButton('Phone it in');

		await pressButton('Mark as sent');
		await pressButton('Yes, I phoned it in');

		expect(JSON.parse(http.history.post[0].data)).toEqual({ pharmacy: PHARMACY });
	});

	it('warns when the patient changes the pharmacy during the call', async () => {
		const prescriptions = [PRESCRIPTION];
		const { http } = await renderDoctorApp('/doctor/consult-1', { prescriptions });
		await pressButton('Phone it in');
		const pharmacy = { ...PHARMACY, name: 'Oak Pharmacy' };
		http.onGet('/consults/consult-1').reply(200, buildConsult({ prescriptions, pharmacy }));

		await receiveSocketEvent('consult:status', { status: 'active' });

		expect(screen.getByText(/changed their pharmacy/)).toBeOnTheScreen();
	});
});

it('lets an admin refund a consult by its reference', async () => {
	const consult = {
		id: 'consult-1',
		reference: 'A1B2C3D4',
		status: 'closed',
		priceCents: 1500,
		paidAt: '2026-06-15T18:00:00Z',
	};
	await renderSignedInApp({
		role: 'admin',
		url: '/admin/visits',
		mockHttp(http) {
			http.onGet('/admin/consults').reply(200, { consults: [consult], nextCursor: null });
			http.onPost('/admin/consults/consult-1/refund').reply(204);
		},
	});

	await pressButton('Refund A1B2C3D4');
	await pressButton('Refund $15.00');

	expect(screen.getByText('Visit A1B2C3D4 refunded')).toBeOnTheScreen();
});
