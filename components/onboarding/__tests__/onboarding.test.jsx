import { screen } from 'expo-router/testing-library';

import { createTestServices } from '@/test/createTestServices';
import { pressButton, renderApp, setSwitch } from '@/test/renderApp';

async function openSetup() {
	const app = await renderApp({ isOnboarded: false });
	for (const name of ['Continue anonymously', 'Stay anonymous', 'Continue', 'I understand']) {
		await pressButton(name);
	}
	return app;
}

async function skipSetup() {
	for (const name of ['Continue', "I don't know", 'Start tracking']) await pressButton(name);
}

it('predicts a start 28 days after a period logged on a fresh install', async () => {
	await openSetup();
	await skipSetup();

	for (const name of ['Add my last period', 'Previous month', 'Friday, May 1', /May 5/, 'Save']) {
		await pressButton(name);
	}
	await pressButton('Previous month');

	expect(
		screen.getByRole('button', { name: 'Friday, May 29, Predicted period' }),
	).toBeOnTheScreen();
});

it('asks for a period when Setup had none', async () => {
	await openSetup();

	await skipSetup();

	expect(screen.getByText('Log your last period to get predictions')).toBeOnTheScreen();
});

it('sends no request for an anonymous user with Local storage', async () => {
	const { http } = await openSetup();

	await skipSetup();

	expect(http.history).toHaveLength(0);
});

it('accepts today as the last period start', async () => {
	await openSetup();

	for (const name of ['Continue', /June 15/, 'Continue', 'Start tracking']) await pressButton(name);

	expect(screen.getByLabelText('Cycle day 1')).toBeOnTheScreen();
});

it('turns off sex and fertility for someone whose periods just started', async () => {
	const { readState } = await openSetup();

	await setSwitch('My periods just started', true);
	for (const name of ['Continue', 'Not sure, or no period yet', 'Start tracking']) {
		await pressButton(name);
	}

	const { settings } = await readState();
	expect(settings.trackedCategories).toEqual([
		'symptoms',
		'mood',
		'pms',
		'birthControl',
		'exercise',
		'sleep',
	]);
});

it('opens after a failed read is retried', async () => {
	const services = createTestServices();
	jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
	await renderApp({ services, isOnboarded: false });

	await pressButton('Try again');

	expect(await screen.findByRole('button', { name: 'Continue anonymously' })).toBeOnTheScreen();
});
