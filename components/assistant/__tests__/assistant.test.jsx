import { act, screen } from 'expo-router/testing-library';

import { addQuestion } from '@/store/assistantActions';
import { selectAssistantMessages } from '@/store/assistantMessagesSlice';
import { setSummaryEnabled } from '@/store/assistantSettingsSlice';
import { buildDayLogs } from '@/test/history';
import { enterText, pressButton, pressRole, renderApp, setSwitch } from '@/test/renderApp';

const ROUTINE_ANSWER = {
	level: 'routine',
	text: 'Try a heating pad.',
	contacts: [],
	warningSigns: ['Pain is severe.'],
	suggestions: [],
};
const URGENT_ANSWER = {
	level: 'urgent',
	text: 'Seek urgent care\n\nGet help now.',
	contacts: ['emergency', 'crisisText'],
	warningSigns: [],
	suggestions: [],
};
const ASSESSMENT_RESULT = {
	findings: [{ level: 'discuss', title: 'Heavy flow', text: 'Ask about a blood test.' }],
	contacts: [],
};

function renderScreen(url, options) {
	return renderApp({
		url,
		mockHttp(http) {
			http.onPost('/auth/anonymous').reply(201, { userId: 'user-1', token: 'token-1' });
			http.onPost('/assistant/messages').reply(200, ROUTINE_ANSWER);
			http.onPost('/assistant/assessment').reply(200, ASSESSMENT_RESULT);
		},
		...options,
	});
}

async function sendMessage(text) {
	await enterText('Message', text);
	await pressButton('Send');
}

async function goOffline(services) {
	await act(async () => services.network.setOnline(false));
}

function getLastBody(http) {
	return JSON.parse(http.history.post.at(-1).data);
}

describe('the assistant', () => {
	it('shows an answer with its warning signs, the disclaimer and the way to a doctor', async () => {
		await renderScreen('/assistant');

		await pressButton('What helps cramps?');

		expect(screen.getByText('Try a heating pad.')).toBeOnTheScreen();
		expect(screen.getByText('Pain is severe.')).toBeOnTheScreen();
		expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Ask a real doctor' })).toBeOnTheScreen();
	});

	it('disables sending while offline', async () => {
		const { services } = await renderScreen('/assistant');
		await enterText('Message', 'Hello');

		await goOffline(services);

		expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
		expect(screen.getByText("You're offline")).toBeOnTheScreen();
	});

	it.each([
		['Call 911', 'dialedNumbers', '911'],
		['Text 988', 'textedNumbers', '988'],
	])('offers "%s" on an urgent answer', async (label, listName, expectedNumber) => {
		const { http, services } = await renderScreen('/assistant');
		http.onPost('/assistant/messages').reply(200, URGENT_ANSWER);
		await sendMessage('Help');

		await pressButton(label);

		expect(services.dialer[listName]).toEqual([expectedNumber]);
	});

	it('retries a failed question without repeating it', async () => {
		const { http, readState } = await renderScreen('/assistant');
		http.onPost('/assistant/messages').timeout();
		await sendMessage('Cramps');
		http.onPost('/assistant/messages').reply(200, ROUTINE_ANSWER);

		await pressButton('Try again');

		const messages = selectAssistantMessages(await readState());
		expect(messages.map((message) => message.text)).toEqual(['Cramps', 'Try a heating pad.']);
	});

	it('offers a retry for a question that was unanswered when the app closed', async () => {
		await renderScreen('/assistant', { actions: [addQuestion('Cramps')] });

		expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
	});

	it('sends the recent questions with a new one', async () => {
		const { http } = await renderScreen('/assistant');
		await sendMessage('Tampon in all day');

		await sendMessage('Now a fever');

		expect(getLastBody(http).previousTexts).toEqual(['Tampon in all day']);
	});

	it('sends the cycle summary', async () => {
		const dayLogs = buildDayLogs({ startDates: ['2026-06-01'] });
		const { http } = await renderScreen('/assistant', { dayLogs });

		await pressButton('When is my next period?');

		expect(getLastBody(http).cycleSummary.nextPeriod).toEqual({
			startDate: '2026-06-29',
			daysUntilStart: 14,
			rangeDays: 2,
		});
	});

	it('sends no cycle summary when it is switched off', async () => {
		const { http } = await renderScreen('/assistant');
		await pressButton(/Cycle summary/);
		await setSwitch('Use my cycle summary', false);
		await pressButton('Back');

		await sendMessage('Hello');

		expect(getLastBody(http)).toEqual({ text: 'Hello', previousTexts: [] });
	});
});

describe('the health assessment', () => {
	async function chooseOptions(...labels) {
		for (const label of labels) await pressRole('radio', label);
	}

	async function answerQuestions() {
		await pressButton('Continue');
		await chooseOptions('Heavy', 'No pain', 'No');
		await pressButton('Continue');
		await pressRole('checkbox', 'Feeling tired for weeks');
		await pressButton('Continue');
		await chooseOptions('Under 18', 'Mostly steady', 'Well enough');
	}

	it('sends the answers of every step', async () => {
		const { http } = await renderScreen('/assessment', { actions: [setSummaryEnabled(false)] });
		await answerQuestions();

		await pressButton('See my summary');

		expect(getLastBody(http)).toEqual({
			answers: {
				urgentSigns: [],
				flow: 'heavy',
				pain: 'none',
				pregnancy: 'notPregnant',
				symptoms: ['tiredness'],
				ageGroup: 'under18',
				mood: 'steady',
				sleep: 'rested',
			},
		});
	});

	it('keeps the answers after a failed request', async () => {
		const { http } = await renderScreen('/assessment');
		await answerQuestions();
		http.onPost('/assistant/assessment').networkError();
		await pressButton('See my summary');
		http.onPost('/assistant/assessment').reply(200, ASSESSMENT_RESULT);

		await pressButton('See my summary');

		expect(screen.getByText('Ask about a blood test.')).toBeOnTheScreen();
	});

	it('asks for missing answers before the next step', async () => {
		await renderScreen('/assessment');
		await pressButton('Continue');
		await chooseOptions('Heavy');

		await pressButton('Continue');

		expect(screen.getAllByText('Choose an answer.')).toHaveLength(2);
	});

	it('goes back one step and keeps its answers', async () => {
		await renderScreen('/assessment');
		await answerQuestions();

		await pressButton('Back');

		expect(screen.getByRole('checkbox', { name: 'Feeling tired for weeks' })).toBeChecked();
	});

	it('offers 911 for an urgent sign even while offline', async () => {
		const { services } = await renderScreen('/assessment');
		await goOffline(services);

		await pressRole('checkbox', 'Chest pain or trouble breathing');

		expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
	});
});
