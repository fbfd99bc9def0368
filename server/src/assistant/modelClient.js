import { z } from 'zod';

import { assertStorableText } from '../http/validation.js';

// With a personal paragraph added, an answer stays within the 4,000 characters that sync accepts.
const MAX_ANSWER_LENGTH = 3000;
const MAX_TOKEN_COUNT = 400;
const INSTRUCTIONS = [
	'You answer questions in Sorrel, a period tracker.',
	'Use only the facts in the articles below, and say so if they do not answer the question.',
	'Never diagnose, and never say that a symptom is harmless.',
	'Write at most 120 words of plain, gender-neutral text that a 13-year-old understands.',
].join(' ');

const completionSchema = z.object({
	choices: z
		.array(
			z.object({
				message: z.object({ content: z.string().trim().min(1).max(MAX_ANSWER_LENGTH) }),
				// Any other reason means that the text was cut off.
				finish_reason: z.literal('stop').nullish(),
			}),
		)
		.min(1),
});

/**
 * @typedef {object} ModelClient
 * @property {(request: { question: string, articles: import('./articles.js').Article[] }) =>
 *   Promise<string>} wordAnswer Rejects on a timeout, an error status or an unusable completion.
 */

/**
 * @param {import('../config.js').Config} config
 * @returns {ModelClient | null} Null when `config.ASSISTANT_MODEL_URL` is not set.
 */
export function createModelClient(config) {
	if (!config.ASSISTANT_MODEL_URL) return null;

	async function wordAnswer({ question, articles }) {
		const articleTexts = articles.map(({ title, text }) => `${title}\n${text}`);
		const response = await fetch(config.ASSISTANT_MODEL_URL, {
			method: 'POST',
			headers: { 'Content-Type': 'application/json' },
			body: JSON.stringify({
				model: config.ASSISTANT_MODEL_NAME,
				max_tokens: MAX_TOKEN_COUNT,
				messages: [
					{ role: 'system', content: [INSTRUCTIONS, ...articleTexts].join('\n\n') },
					{ role: 'user', content: question },
				],
			}),
			// A redirect would send the question to a host that the operator did not name.
			redirect: 'error',
			signal: AbortSignal.timeout(config.ASSISTANT_MODEL_TIMEOUT_MS),
		});
		if (!response.ok) throw new Error(`ASSISTANT_MODEL_URL answered with ${response.status}`);

		const { content } = completionSchema.parse(await response.json()).choices[0].message;
		assertStorableText(content, 'completion');
		return content;
	}

	return { wordAnswer };
}
