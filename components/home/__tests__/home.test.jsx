import { screen } from 'expo-router/testing-library';

import { buildDayLogs } from '@/test/history';
import { advanceTime, pressButton, renderApp, setSwitch } from '@/test/renderApp';

import * as predictionText from '../predictionText';

function renderHistory(history, options) {
	return renderApp({ dayLogs: buildDayLogs(history), ...options });
}

describe('the today card', () => {
	it('counts the days that a period is late', async () => {
		await renderHistory({ startDates: ['2026-05-15'] });

		expect(screen.getByText('3 days late')).toBeOnTheScreen();
	});

	it('suggests a pregnancy test for an overdue period', async () => {
		await renderHistory({ startDates: ['2026-05-01'] });

		expect(screen.getByText(/take a pregnancy test/)).toBeOnTheScreen();
	});

	it('asks for the last period when the history is stale', async () => {
		await renderHistory({ startDates: ['2026-02-01'] }, { now: '2026-07-30T12:00' });

		expect(screen.getByText('When was your last period?')).toBeOnTheScreen();
	});

	it('shows a range for irregular cycles without signs', async () => {
		await renderHistory({ cycleLengths: [22, 40, 25] }, { now: '2026-04-10T12:00' });

		expect(screen.getByText('Likely Apr 17 – May 7')).toBeOnTheScreen();
	});

	it('drops the range once it has passed', async () => {
		await renderHistory({ cycleLengths: [22, 40, 25] }, { now: '2026-05-08T12:00' });

		expect(screen.queryByText('Likely Apr 17 – May 7')).toBeNull();
	});

	it.each([
		['2026-06-03', 'On your period'],
		['2026-06-12', 'You may be fertile'],
		['2026-06-15', 'You may ovulate today'],
		['2026-06-26', 'You may have PMS'],
	])('names the phase on %s as "%s"', async (date, expectedText) => {
		await renderHistory({ startDates: ['2026-06-01'], periodLength: 3 }, { now: `${date}T12:00` });

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it('leads from an overdue period to a doctor', async () => {
		await renderHistory({ startDates: ['2026-05-01'] });

		await pressButton('Talk to a doctor');

		expect(screen).toHavePathname('/consult/new');
	});

	it('leads to the product timer during a period', async () => {
		await renderHistory({ startDates: ['2026-06-14'], periodLength: 1 });

		await pressButton(/Product timer/);

		expect(screen).toHavePathname('/timer');
	});

	it('advances the cycle day at midnight', async () => {
		await renderHistory({ startDates: ['2026-06-06'] }, { now: '2026-06-15T23:59' });

		await advanceTime(60_000);

		expect(screen.getByLabelText('Cycle day 11')).toBeOnTheScreen();
	});

	it('starts a period in one tap', async () => {
		await renderApp();

		await pressButton('Period started');

		expect(screen.getByLabelText('Monday, June 15, Today, Period')).toBeOnTheScreen();
	});

	it('fills in the days since the start when a period is ended', async () => {
		await renderHistory({ startDates: ['2026-06-11'], periodLength: 1 });

		await pressButton('Period ended');

		expect(screen.getAllByLabelText(/, Period$/)).toHaveLength(5);
	});
});

describe('unusual cycles', () => {
	it('predicts without a long cycle once it is left out', async () => {
		await renderHistory({ cycleLengths: [28, 28, 56, 28] });

		await pressButton('Leave it out of averages');

		expect(screen.getByText('Expected Jun 18')).toBeOnTheScreen();
	});

	it('stops asking about a confirmed cycle', async () => {
		await renderHistory({ cycleLengths: [28, 28, 56, 28] });

		await pressButton("It's right as it is");

		expect(screen.queryByText('Did you miss logging a period?')).toBeNull();
	});

	it('joins a split period', async () => {
		await renderHistory(
			{ startDates: ['2026-10-13', '2026-10-14', '2026-10-17'], periodLength: 1 },
			{ now: '2026-10-25T12:00' },
		);

		await pressButton('Yes, fill in Oct 15 – Oct 16');

		expect(screen.getByText('Expected Nov 10')).toBeOnTheScreen();
	});
});

describe('cycles of 26, 30 and 28 days', () => {
	it('predict a length of 28 on Home', async () => {
		await renderHistory({ cycleLengths: [26, 30, 28] }, { now: '2026-04-05T12:00' });

		expect(
			screen.getByText('Based on your last 3 cycles, which average 28 days.'),
		).toBeOnTheScreen();
	});

	it('are charted in Insights', async () => {
		await renderHistory({ cycleLengths: [26, 30, 28] }, { url: '/insights' });

		expect(
			screen.getByLabelText('Jan 1: 26 days. Jan 27: 30 days. Feb 26: 28 days.'),
		).toBeOnTheScreen();
	});
});

describe('cycle settings', () => {
	beforeEach(() => renderHistory({ startDates: ['2026-06-01'] }, { url: '/cycle-settings' }));

	it('move the prediction with the cycle length', async () => {
		await pressButton('Increase Cycle length');
		await pressButton('Back');

		expect(screen.getByText('Expected Jun 30')).toBeOnTheScreen();
	});

	it('pause the predictions', async () => {
		await setSwitch('Pause predictions', true);
		await pressButton('Back');

		expect(screen.getByText('Predictions are paused')).toBeOnTheScreen();
		expect(screen.queryByLabelText(/Predicted period/)).toBeNull();
	});
});

it('shows a failed write', async () => {
	const { services } = await renderApp();
	jest.spyOn(console, 'error').mockImplementationOnce(() => {});
	jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

	await pressButton('Period started');

	expect(screen.getByText("Your latest changes aren't saved")).toBeOnTheScreen();
});

describe('a screen that throws while rendering', () => {
	let describeBasis;

	beforeEach(() => {
		jest.spyOn(console, 'error').mockImplementation(() => {});
		describeBasis = jest.spyOn(predictionText, 'describeBasis').mockImplementation(() => {
			throw new Error('Render failure');
		});
		return renderHistory({ startDates: ['2026-06-01'] });
	});

	afterEach(() => {
		describeBasis.mockRestore();
		console.error.mockRestore();
	});

	it('leaves the other tabs reachable', () => {
		expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
		expect(screen.getByLabelText('More')).toBeOnTheScreen();
	});

	it('recovers on a retry', async () => {
		describeBasis.mockRestore();

		await pressButton('Try again');

		expect(screen.getByText('Expected Jun 29')).toBeOnTheScreen();
	});
});
