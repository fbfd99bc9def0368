import { listPreviousTexts } from '../previousTexts';

function buildMessage(text, fields) {
	return { id: text, role: 'user', text, createdAt: '2026-06-15T12:00:00.000Z', ...fields };
}

describe('listPreviousTexts', () => {
	const question = buildMessage('question');

	it('lists the last three questions before the new one', () => {
		const messages = ['a', 'b', 'c', 'd'].map((text) => buildMessage(text));

		expect(listPreviousTexts([...messages, question], question)).toEqual(['b', 'c', 'd']);
	});

	it('omits answers', () => {
		const answer = buildMessage('answer', { role: 'assistant' });

		expect(listPreviousTexts([answer, question], question)).toEqual([]);
	});

	it('omits a question from an hour earlier', () => {
		const oldQuestion = buildMessage('old', { createdAt: '2026-06-15T11:00:00.000Z' });

		expect(listPreviousTexts([oldQuestion, question], question)).toEqual([]);
	});
});
