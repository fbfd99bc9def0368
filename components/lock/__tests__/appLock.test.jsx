import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { savePin } from '@/store/appLockActions';
import { updateAppLock } from '@/store/appLockSlice';
import { seedSession } from '@/test/accounts';
import { createTestServices } from '@/test/createTestServices';
import { advanceTime, enterText, pressButton, renderApp, setSwitch } from '@/test/renderApp';

const PIN = '135790';

function renderLockedApp({ actions = [], ...options } = {}) {
	return renderApp({ actions: [savePin(PIN), ...actions], ...options });
}

async function enterPin(pin) {
	for (const digit of pin) await pressButton(digit);
}

async function emitAppStates(...appStates) {
	for (const appState of appStates) {
		const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
		await act(async () => listeners.forEach((listener) => listener(appState)));
		await advanceTime();
	}
}

function isHomeAccessible() {
	return screen.queryByRole('button', { name: 'Log today' }) !== null;
}

it.each([
	[PIN, true],
	['000000', false],
])('after the PIN %s, exposes Home: %s', async (pin, expected) => {
	await renderLockedApp();

	await enterPin(pin);

	expect(isHomeAccessible()).toBe(expected);
});

it.each([true, false])(
	'after a biometric result of %s, exposes Home accordingly',
	async (isRecognized) => {
		const services = createTestServices();
		services.biometrics.isRecognized = isRecognized;

		await renderLockedApp({ services, actions: [updateAppLock({ isBiometricsEnabled: true })] });
		await advanceTime();

		expect(isHomeAccessible()).toBe(isRecognized);
	},
);

it('hides the app-switcher preview once a PIN is set', async () => {
	const { services } = await renderApp({ url: '/app-lock' });

	await setSwitch('Lock with a PIN', true);
	await enterPin(PIN);
	await enterPin(PIN);

	expect(services.screenPrivacy.isPreviewHidden).toBe(true);
});

it('covers the content while the app is inactive', async () => {
	await renderLockedApp();
	await enterPin(PIN);

	await emitAppStates('inactive');

	expect(isHomeAccessible()).toBe(false);
});

describe('with an unsaved day log', () => {
	async function lockOverDiscardDialog() {
		await renderLockedApp();
		await enterPin(PIN);
		await pressButton('Log today');
		await enterText('Notes', 'Unsaved note');
		await pressButton('Close');
		await screen.findByText('Discard your changes?');
		await emitAppStates('background', 'active');
	}

	it('removes an open dialog while locked', async () => {
		await lockOverDiscardDialog();

		expect(screen.queryByText('Discard your changes?', { includeHiddenElements: true })).toBeNull();
	});

	it('keeps the text through a lock', async () => {
		await lockOverDiscardDialog();

		await enterPin(PIN);
		await pressButton('Keep editing');

		expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved note');
	});
});

describe('after a fifth wrong PIN', () => {
	async function failFifthAttempt() {
		const app = await renderLockedApp({ actions: [updateAppLock({ failedAttemptCount: 4 })] });
		await enterPin('000000');
		return app;
	}

	it('accepts the PIN after 30 seconds', async () => {
		await failFifthAttempt();

		await advanceTime(30_000);
		await enterPin(PIN);

		expect(isHomeAccessible()).toBe(true);
	});

	it('keeps the delay after a restart with the clock moved forward', async () => {
		const { services } = await failFifthAttempt();
		screen.unmount();

		await renderApp({ services, now: '2026-06-16T12:00' });

		expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
	});
});

it.each([
	[null, '/me'],
	['sam@sorrel.test', '/auth/sign-out'],
])('with the email %s, ends a forgotten PIN through %s', async (email, expectedUrl) => {
	const { http } = await renderLockedApp({ actions: [seedSession({ email })] });

	for (const name of ['Forgot your PIN?', 'Erase and start over', 'Erase everything'])
		await pressButton(name);

	expect(await screen.findByRole('button', { name: 'Continue anonymously' })).toBeOnTheScreen();
	expect(http.history.at(-1).url).toBe(expectedUrl);
});
