import { describe, expect, it, vi } from 'vitest';

import { answerMessage } from '../../src/assistant/answerMessage.js';
import { buildSummary } from './fixtures.js';

function getBuiltInAnswer(text, cycleSummary) {
	return answerMessage({ modelClient: null }, { text, cycleSummary });
}

describe('a built-in answer', () => {
	it('gives the specific action for an emergency', async () => {
		const answer = await getBuiltInAnswer('fever with a tampon in');

		expect(answer.text).toMatch(/^Seek urgent care\n\nTake out any tampon/);
	});

	it.each([
		['my chest hurts', 'emergency'],
		['i want to kill myself', 'crisisCall'],
		['i was raped', 'rainn'],
	])('to "%s" offers %s first', async (text, contact) => {
		const answer = await getBuiltInAnswer(text);

		expect(answer.contacts[0]).toBe(contact);
	});

	it('declines a diagnosis with general information and the way to a doctor', async () => {
		const answer = await getBuiltInAnswer('Do I have PCOS?');

		expect(answer.text).toMatch(/can't diagnose.*polycystic ovary.*Ask a real doctor/s);
	});

	it('explains the condition that a diagnosis request names', async () => {
		const answer = await getBuiltInAnswer('do i have endo? heavy bleeding every month');

		expect(answer.source.name).toBe('MedlinePlus, Endometriosis');
	});

	it('lists the warning signs of a symptom that is not flagged', async () => {
		const answer = await getBuiltInAnswer('I have a headache');

		expect(answer.warningSigns).toEqual([expect.stringContaining('A headache is sudden')]);
	});

	it('names its source', async () => {
		const answer = await getBuiltInAnswer('What are fibroids?');

		expect(answer.source.name).toBe('MedlinePlus, Uterine Fibroids');
	});

	it('takes the topic of a follow-up from the previous message', async () => {
		const message = { text: 'is it safe?', previousTexts: ['what is an IUD'] };

		const answer = await answerMessage({ modelClient: null }, message);

		expect(answer.text).toMatch(/^An IUD is/);
	});

	it('suggests topics when no article fits', async () => {
		const answer = await getBuiltInAnswer('What is the capital of France?');

		expect(answer).toMatchObject({
			text: expect.stringContaining("I don't have an answer"),
			suggestions: expect.arrayContaining(['Easing period cramps']),
		});
	});
});

describe('a personal answer', () => {
	it.each([
		['When is my next period?', 'in 14 days, on June 29, give or take 2 days'],
		['Is my cycle normal?', 'average 28 days, which is within the typical 24 to 38'],
		['When do I ovulate?', 'ovulation day is June 15'],
		['What cycle day am I on?', 'day 15 of your cycle'],
		['When will my PMS start?', 'from June 24'],
	])('to "%s" uses the summary', async (text, expectedText) => {
		const answer = await getBuiltInAnswer(text, buildSummary());

		expect(answer.text).toContain(expectedText);
	});

	it.each([
		[{ nextPeriod: { startDate: '2026-06-14', daysUntilStart: -1, rangeDays: 2 } }, '1 day late'],
		[{ nextPeriod: undefined, currentCycle: undefined }, 'Log your last period'],
		[{ nextPeriod: undefined, currentCycle: undefined, isPaused: true }, 'are paused'],
		[
			{ nextPeriod: undefined, currentCycle: { startDate: '2026-01-01', day: 166 } },
			'165 days ago',
		],
	])('about the next period explains %j', async (fields, expectedText) => {
		const answer = await getBuiltInAnswer('When is my next period?', buildSummary(fields));

		expect(answer.text).toContain(expectedText);
	});

	it('says when the summary is switched off', async () => {
		const answer = await getBuiltInAnswer('When is my next period?');

		expect(answer.text).toContain('switched off');
	});

	it('does not present the settings as a measured average', async () => {
		const summary = buildSummary({ cycleCount: 1, regularity: 'unknown' });

		const answer = await getBuiltInAnswer('Is my cycle normal?', summary);

		expect(answer.text).toMatch(/^Once you've logged two full cycles/);
	});
});

describe('with a model client', () => {
	function createFakeModelClient() {
		return { wordAnswer: vi.fn().mockResolvedValue('Canned answer.') };
	}

	it('words a routine answer', async () => {
		const modelClient = createFakeModelClient();

		const answer = await answerMessage({ modelClient }, { text: 'What helps cramps?' });

		expect(answer.text).toBe('Canned answer.');
	});

	it('keeps the built-in warning signs', async () => {
		const modelClient = createFakeModelClient();

		const answer = await answerMessage({ modelClient }, { text: 'What helps cramps?' });

		expect(answer.warningSigns).toEqual([expect.stringContaining('Pain is severe')]);
	});

	it('keeps the cycle summary from the model', async () => {
		const modelClient = createFakeModelClient();
		const message = { text: 'When is my next period?', cycleSummary: buildSummary() };

		await answerMessage({ modelClient }, message);

		expect(JSON.stringify(modelClient.wordAnswer.mock.calls[0])).not.toMatch(/June|2026/);
	});

	it.each(['my chest hurts', 'Do I have PCOS?', 'What is the capital of France?'])(
		'does not send "%s" to the model',
		async (text) => {
			const modelClient = createFakeModelClient();

			await answerMessage({ modelClient }, { text });

			expect(modelClient.wordAnswer).not.toHaveBeenCalled();
		},
	);
});
