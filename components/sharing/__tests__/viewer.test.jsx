import { screen } from 'expo-router/testing-library';

import { advanceTime, enterText, pressButton, renderApp } from '@/test/renderApp';

const FOLLOWED_SHARE = { id: 'share-1', label: 'Alex', status: 'active', parts: ['moods'] };
const SHARE_VIEW = {
	label: 'Alex',
	calendar: { moods: [{ date: '2026-06-10', mood: 'calm' }] },
	publishedAt: '2026-06-14T16:05:00.000Z',
};

function mockHttp(http) {
	http.onPost('/auth/anonymous').reply(201, { userId: 'viewer', token: 'token' });
	http.onPost('/shares').reply(201, FOLLOWED_SHARE);
	http.onGet('/shares').reply(200, { shares: [FOLLOWED_SHARE] });
	http.onGet('/shares/share-1').reply(200, SHARE_VIEW);
}

function openInviteLink() {
	return renderApp({ url: '/invite?code=ABCD2345EFGH6789', isOnboarded: false, mockHttp });
}

async function acceptInvite() {
	await enterText('Who invited you?', 'Alex');
	await pressButton('Accept invite');
	await advanceTime();
}

it('sends no request until the invite is accepted', async () => {
	const { http } = await openInviteLink();

	expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD-2345-EFGH-6789');
	expect(http.history).toHaveLength(0);
});

it('goes back from an invite link to Welcome', async () => {
	await openInviteLink();

	await pressButton('Back');

	expect(screen.getByRole('button', { name: 'Continue anonymously' })).toBeOnTheScreen();
});

it('explains a refused code', async () => {
	const { http } = await openInviteLink();
	http.onPost('/shares').reply(400, { error: { code: 'invalid_code' } });

	await acceptInvite();

	expect(screen.getByText(/This code doesn't work/)).toBeOnTheScreen();
});

it('shows the shared part with its last update, without Setup', async () => {
	await openInviteLink();

	await acceptInvite();

	expect(screen.getByText('Calm')).toBeOnTheScreen();
	expect(screen.getByText('Last updated Jun 14, 2026 at 9:05 AM')).toBeOnTheScreen();
});

it('stores no shared date on the phone', async () => {
	const { readState } = await openInviteLink();

	await acceptInvite();

	expect(JSON.stringify(await readState())).not.toContain('2026-06-10');
});

it('removes an open calendar when access ends', async () => {
	const { http } = await openInviteLink();
	await acceptInvite();
	http.onGet('/shares/share-1').reply(410, { error: { code: 'share_revoked' } });

	await advanceTime(31_000);

	expect(screen.getByRole('heading', { name: 'Access ended' })).toBeOnTheScreen();
	expect(screen.queryByText('Calm')).not.toBeOnTheScreen();
});

it('opens on the list of calendars after a restart', async () => {
	const { services } = await openInviteLink();
	await acceptInvite();
	screen.unmount();

	await renderApp({ isOnboarded: false, services, mockHttp });

	expect(await screen.findByRole('button', { name: 'View calendar: Alex' })).toBeOnTheScreen();
});

it('lets a viewer start tracking their own cycle', async () => {
	await openInviteLink();
	await acceptInvite();
	await pressButton('Back');

	await pressButton(/Track my own cycle/);

	expect(screen.getByRole('button', { name: 'Continue anonymously' })).toBeOnTheScreen();
});

it('returns to Welcome after a viewer deletes their data', async () => {
	const { http } = await openInviteLink();
	http.onDelete('/me').reply(204);
	await acceptInvite();
	await pressButton('Back');

	await pressButton('Delete all data');
	await pressButton('Delete everything');

	expect(await screen.findByRole('button', { name: 'Continue anonymously' })).toBeOnTheScreen();
});
