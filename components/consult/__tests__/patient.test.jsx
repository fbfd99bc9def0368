import { act, screen } from 'expo-router/testing-library';

import { SECURE_KEYS } from '@/constants/secureKeys';
import {
	buildConsult,
	buildMessage,
	INTAKE,
	PHARMACY,
	PRESCRIPTION,
	receiveSocketEvent,
	renderSignedInApp,
} from '@/test/consults';
import { getLatestSocket, io } from '@/test/fakes/socketClient';
import {
	advanceTime,
	enterText,
	pressButton,
	pressRole,
	renderApp,
	setSwitch,
} from '@/test/renderApp';

jest.mock('socket.io-client', () => require('@/test/fakes/socketClient'));

const OFFER = {
	priceCents: 1500,
	isPaymentAvailable: true,
	isStateCovered: true,
	isDoctorOnline: true,
};

async function renderReviewStep(paymentStatus) {
	const payment = { id: 'payment-1', status: 'pending', checkoutUrl: '/checkout' };
	const app = await renderSignedInApp({
		url: '/consult/new?reason=uti',
		mockHttp(http) {
			http.onPost('/consult-offer').reply(200, OFFER);
			http.onGet('/pharmacies').reply(200, { pharmacies: [{ ...PHARMACY, id: 'pharmacy-1' }] });
			http.onPost('/consults').reply(201, { payment });
			http.onPost('/payments/payment-1/settle').reply(200, { status: paymentStatus });
			http
				.onGet(/^\/consults\/[^/]+$/)
				.reply(200, buildConsult({ status: 'waiting', doctor: null }));
		},
	});
	await pressButton('Continue');
	await pressRole('checkbox', 'None of these');
	await pressButton('Continue');
	for (const name of ['Burning when I pee', /G6PD/]) await pressRole('checkbox', name);
	for (const name of ['Up to 2 days', 'Not pregnant', 'No']) await pressRole('radio', name);
	await pressButton('Continue');
	await enterText('Full legal name', 'Riley Chen');
	await enterText('Birth date', '04092001');
	await enterText(/State you're in/, 'Ohio');
	await enterText('Allergies to medicines', 'Sulfa');
	await enterText('Medicines you take', 'None');
	await setSwitch('I agree to a visit by chat', true);
	await pressButton('Continue');
	await pressRole('radio', /Elm Pharmacy/);
	return app;
}

function renderConsult(fields) {
	return renderSignedInApp({
		url: '/consults/consult-1',
		mockHttp(http) {
			http.onGet('/consults/consult-1').reply(200, buildConsult(fields));
			http.onGet('/consults/consult-1/messages').reply(200, [buildMessage(1, 'Hello')]);
			http.onPost().reply(204);
		},
	});
}

it('sends no request from the Care tab without an account', async () => {
	const { http } = await renderApp({ url: '/care' });

	await pressButton(/All visits/);

	expect(screen.getByText('No visits yet')).toBeOnTheScreen();
	expect(http.history).toHaveLength(0);
});

describe('a new consult', () => {
	it('shows emergency advice for a red flag before any payment', async () => {
		const { services } = await renderApp({ url: '/consult/new?reason=birth_control' });
		await pressButton('Continue');
		await pressRole('checkbox', 'Pain or swelling in one leg');

		await pressButton('Continue');
		await pressButton('Call 911');

		expect(services.dialer.dialedNumbers).toEqual(['911']);
	});

	it('sends only the intake, then opens the waiting room', async () => {
		const { http } = await renderReviewStep('approved');

		await pressButton('Pay $15.00 and start');

		expect(JSON.parse(http.history.post.find(({ url }) => url === '/consults').data)).toEqual({
			id: expect.any(String),
			reason: 'uti',
			intake: INTAKE,
			pharmacy: PHARMACY,
			expectedPriceCents: 1500,
		});
		expect(await screen.findByText('Waiting for a doctor')).toBeOnTheScreen();
	});

	it('stays on the review step after a decline', async () => {
		await renderReviewStep('declined');

		await pressButton('Pay $15.00 and start');

		expect(screen.getByText(/Your payment was declined/)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Pay $15.00 and start' })).toBeEnabled();
	});
});

describe('a waiting consult', () => {
	it('records the wait for its notifications', async () => {
		const { readState } = await renderConsult({ status: 'waiting', doctor: null });

		expect((await readState()).consultAlerts.waitingSince).toBe('2026-06-15T19:00:00.000Z');
	});

	it('offers a refund once the wait is overdue', async () => {
		const { http } = await renderConsult({ status: 'waiting', doctor: null, isWaitOverdue: true });

		await pressButton('Get a refund');

		expect(http.history.post).toMatchObject([{ url: '/consults/consult-1/refund' }]);
	});

	it('keeps the advice on red flags after a refund', async () => {
		const intake = { ...INTAKE, redFlags: ['kidneyInfection'] };

		await renderConsult({ status: 'refunded', doctor: null, intake });

		expect(await screen.findByText('See a doctor in person today')).toBeOnTheScreen();
	});
});

describe('the chat', () => {
	it('disables Send while disconnected', async () => {
		await renderConsult();
		await enterText('Message', 'It burns');

		act(() => getLatestSocket().disconnect());

		expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
	});

	it('fetches a message that it missed', async () => {
		const { http } = await renderConsult();
		http
			.onGet('/consults/consult-1/messages')
			.reply(({ params }) => [200, params.after === 1 ? [buildMessage(2, 'Any fever?')] : []]);

		await receiveSocketEvent('message:new', buildMessage(3, 'Are you there?'));

		expect(screen.getByText('Any fever?')).toBeOnTheScreen();
	});

	it('resends a failed message under the same id', async () => {
		await renderConsult();
		const { emitWithAck } = getLatestSocket();
		emitWithAck.mockRejectedValue(new Error('operation has timed out'));
		await enterText('Message', 'It burns');
		await pressButton('Send');

		await pressButton('Send again');

		expect(emitWithAck).toHaveBeenNthCalledWith(2, ...emitWithAck.mock.calls[0]);
	});

	it('recreates a closed socket with the current token', async () => {
		const { services } = await renderConsult();
		await services.secureStore.setItem(SECURE_KEYS.accessToken, 'second-token');

		act(() => getLatestSocket().disconnect());
		await advanceTime(6000);

		expect(io.mock.lastCall[1].extraHeaders).toEqual({ Authorization: 'Bearer second-token' });
	});

	it.each([
		[null, /still has to call Elm Pharmacy/],
		['2026-06-15T19:05:00.000Z', 'Sent to Elm Pharmacy for same-day pickup.'],
	])('describes a prescription whose sentAt is %s', async (sentAt, expectedText) => {
		await renderConsult({ prescriptions: [{ ...PRESCRIPTION, sentAt }] });

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});
