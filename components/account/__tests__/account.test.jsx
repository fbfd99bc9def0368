import { screen } from 'expo-router/testing-library';

import { savePeriod } from '@/store/dayLogActions';
import { expireSession } from '@/store/profileSlice';
import { buildSignInResult, seedSession } from '@/test/accounts';
import { advanceTime, enterText, pressButton, renderApp } from '@/test/renderApp';

const EMAIL = 'sam@sorrel.test';
const logPeriod = () => savePeriod({ startDate: '2026-06-13', endDate: '2026-06-14' });

async function submitEmailCode(http) {
	http.onPost('/auth/email/request').reply(204);
	await enterText('Email address', ' Sam@Sorrel.test ');
	await pressButton('Send code');
	await enterText('6-digit code', '123 456');
	await pressButton('Confirm code');
}

async function signIn(http, user) {
	http
		.onPost('/auth/email/verify', { email: EMAIL, code: '123456' })
		.reply(200, buildSignInResult(user));
	await pressButton('Sign in with email');
	await submitEmailCode(http);
}

it('shows an error for a refused code', async () => {
	const { http } = await renderApp({ isOnboarded: false, url: '/sign-in' });
	http.onPost('/auth/email/verify').reply(400, { error: { code: 'invalid_code' } });

	await submitEmailCode(http);

	expect(screen.getByRole('alert')).toHaveTextContent(/That code didn't work/);
});

it('shows a timeout as being offline', async () => {
	const { http } = await renderApp({ isOnboarded: false, url: '/sign-in' });
	http.onPost('/auth/email/verify').timeout();

	await submitEmailCode(http);

	expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
});

it('explains why a Local account has no logs on a second phone', async () => {
	const { http } = await renderApp({ isOnboarded: false });

	await signIn(http, { storageMode: 'local' });

	expect(screen.getByText(/only on the phone that made them/)).toBeOnTheScreen();
});

describe('after the session expires', () => {
	const renderExpiredSession = () =>
		renderApp({ actions: [seedSession(), logPeriod(), expireSession()] });

	it('shows the records again to the same account', async () => {
		const { http } = await renderExpiredSession();

		await signIn(http, { id: 'user-1' });

		expect(screen.getByLabelText('Cycle day 3')).toBeOnTheScreen();
	});

	it('shows the records to a different account after confirmation', async () => {
		const { http } = await renderExpiredSession();
		await signIn(http, { id: 'user-2' });

		await pressButton('Add them to this account');

		expect(screen.getByLabelText('Cycle day 3')).toBeOnTheScreen();
	});

	it('lets a different account erase the records instead', async () => {
		const { http, readState } = await renderExpiredSession();
		await signIn(http, { id: 'user-2' });

		await pressButton('Erase them and sign in');
		await pressButton('Erase');

		const { dayLogs, profile } = await readState();
		expect([dayLogs, profile.userId]).toEqual([{}, 'user-2']);
	});
});

it('stays anonymous when the user declines to combine accounts', async () => {
	const { http, readState } = await renderApp({ url: '/add-email', actions: [seedSession()] });
	http
		.onPost('/auth/upgrade')
		.reply(409, { error: { code: 'email_taken', details: { storageMode: 'remote' } } });
	await submitEmailCode(http);

	await pressButton('Go back');

	expect((await readState()).profile).toMatchObject({ userId: 'user-1', email: null });
});

it('offers an anonymous user no sign-out', async () => {
	await renderApp({ url: '/account', actions: [seedSession()] });

	expect(screen.getByRole('button', { name: 'Add an email' })).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});

it.each([
	['local', /signing out erases them for good/],
	['remote', /2 changes haven't reached your account/],
])('warns before a sign-out erases %s records', async (storageMode, expectedWarning) => {
	await renderApp({
		url: '/account',
		actions: [seedSession({ email: EMAIL, storageMode }), logPeriod()],
	});

	await pressButton('Sign out');

	expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

it('warns that deleting cancels an unshipped order', async () => {
	const { http } = await renderApp({ url: '/privacy', actions: [seedSession()] });
	http.onGet('/me/deletion-preview').reply(200, { unshippedOrderCount: 1 });

	await pressButton('Delete all data');

	expect(screen.getByText(/You have 1 order that hasn't shipped/)).toBeOnTheScreen();
});

it('retries a failed server deletion after 30 seconds', async () => {
	const { http } = await renderApp({ url: '/privacy', actions: [seedSession()] });
	http.onDelete('/me').replyOnce(503).onDelete('/me').reply(204);
	await pressButton('Delete all data');
	await pressButton('Delete everything');
	await screen.findByText('Still deleting from our server');

	await advanceTime(30_000);

	expect(screen.getByText('Your data was deleted from our server')).toBeOnTheScreen();
});

it('copies the support address', async () => {
	const { services } = await renderApp({ url: '/more' });
	const copyText = jest.spyOn(services.clipboard, 'copyText');

	await pressButton(/support address/);

	expect(copyText).toHaveBeenCalledWith('support@sorrel.test');
});
