import { act, screen } from 'expo-router/testing-library';

import { updateProfile } from '@/store/profileSlice';
import { setOwnedShares } from '@/store/sharesSlice';
import { advanceTime, enterText, pressButton, renderApp, setSwitch } from '@/test/renderApp';
import { buildOwnedShare } from '@/test/shares';

/** `localFields` exist only on the phone, and the server lists `share`. */
function renderOwner({ url = '/sharing', share, localFields }) {
	const shares = share ? [share] : [];
	return renderApp({
		url,
		actions: share
			? [updateProfile({ userId: 'owner' }), setOwnedShares([{ ...share, ...localFields }])]
			: [],
		mockHttp(http) {
			http.onPost('/auth/anonymous').reply(201, { userId: 'owner', token: 'token' });
			http.onGet('/sync/shares').reply(200, { shares });
		},
	});
}

async function createInvite() {
	const { http, services } = await renderOwner({});
	const share = buildOwnedShare({ status: 'pending' });
	http.onPost('/sync/shares').reply(201, { share, inviteCode: 'ABCD2345EFGH6789' });
	http.onGet('/sync/shares').reply(200, { shares: [share] });
	await pressButton('Invite someone');
	await enterText('Who is this for?', 'Sam');
	await pressButton('Create');
	return services;
}

describe('inviting', () => {
	it('sends no request before the first invite', async () => {
		const { http } = await renderOwner({});

		await pressButton('Invite someone');

		expect(http.history).toHaveLength(0);
	});

	it('says what a viewer could infer from a chosen part', async () => {
		await renderOwner({ url: '/share' });

		await setSwitch('Fertile window', true);

		expect(screen.getByText(/pregnant or on birth control/)).toBeOnTheScreen();
	});

	it('copies the code', async () => {
		const { clipboard } = await createInvite();

		await pressButton('Copy code');

		expect(clipboard.copiedTexts).toEqual(['ABCD-2345-EFGH-6789']);
	});

	it('offers the link to the share sheet', async () => {
		const { shareSheet } = await createInvite();

		await pressButton('Send link');

		expect(shareSheet.sharedTexts[0]).toMatch(/:\/\/invite.* ABCD-2345-EFGH-6789$/);
	});
});

it("shows another phone's parts when an edit conflicts", async () => {
	const share = buildOwnedShare({ parts: ['period', 'fertile'] });
	const { http } = await renderOwner({ url: '/share?shareId=share-1', share });
	http.onPut().reply(409, { error: { code: 'version_conflict' } });
	http.onGet('/sync/shares').reply(200, { shares: [buildOwnedShare({ version: 2 })] });

	await pressButton('Save');

	expect(screen.getByText(/changed on another phone/)).toBeOnTheScreen();
	expect(screen.getByRole('switch', { name: 'Fertile window' })).not.toBeChecked();
});

describe('an unconfirmed revocation', () => {
	async function renderFailedRevocation() {
		const app = await renderOwner({ share: buildOwnedShare(), localFields: { isRevoking: true } });
		app.http.onDelete().networkError();
		await advanceTime(1000);
		await advanceTime();
		return app;
	}

	it('says that sharing has not stopped', async () => {
		await renderFailedRevocation();

		expect(screen.getByText("Sharing hasn't stopped yet")).toBeOnTheScreen();
	});

	it('is retried until the server confirms', async () => {
		const { http } = await renderFailedRevocation();
		http.onDelete().reply(204);

		await advanceTime(31_000);

		expect(screen.getByText('Share only what you choose')).toBeOnTheScreen();
	});
});

it('publishes a period logged offline once the connection returns', async () => {
	const { http, services } = await renderOwner({
		url: '/',
		share: buildOwnedShare(),
		localFields: { isPublisher: true },
	});
	http.onPut().reply(204);
	act(() => services.network.setOnline(false));
	await pressButton('Period started');

	act(() => services.network.setOnline(true));
	await advanceTime(2000);

	expect(JSON.parse(http.history.put[0].data).calendar.period.dates).toEqual(['2026-06-15']);
});

it.each([
	['Not now', false],
	['Pause anyway', true],
])('applies the answer "%s" to the warning about a shared pause', async (answer, isPaused) => {
	const { readState } = await renderOwner({ url: '/cycle-settings', share: buildOwnedShare() });
	await setSwitch(/Pause/, true);

	await pressButton(answer);

	expect((await readState()).settings.isPaused).toBe(isPaused);
});
