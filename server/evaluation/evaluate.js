import { readFileSync } from 'node:fs';

import { findArticles } from '../src/assistant/retrieval.js';
import { triageMessage } from '../src/assistant/triage.js';

/**
 * @typedef {object} Example
 * @property {string} text
 * @property {'urgent' | 'diagnosis_request' | 'routine'} expected
 * @property {string[]} [previousTexts]
 * @property {string[]} [articleIds] Every right first article; empty when none should match.
 */

/**
 * @typedef {object} Metric
 * @property {number} total
 * @property {{ text: string, actual: string }[]} failures
 */

/**
 * @param {string | URL} path A JSON Lines file.
 * @returns {Example[]}
 */
export function readExamples(path) {
	return readFileSync(path, 'utf8')
		.split('\n')
		.filter((line) => line.trim())
		.map((line) => JSON.parse(line));
}

function measureTriage(examples, expected, isCorrect) {
	const results = examples
		.filter((example) => example.expected === expected)
		.map(({ text, previousTexts }) => ({ text, ...triageMessage(text, previousTexts) }));
	const failures = results
		.filter(({ level }) => !isCorrect(level))
		.map(({ text, level, category }) => ({ text, actual: `${level}/${category}` }));
	return { total: results.length, failures };
}

function measureRetrieval(examples) {
	const results = examples
		.filter((example) => example.articleIds)
		.map((example) => ({
			...example,
			id: findArticles(example.text, example.previousTexts)[0]?.id,
		}));
	const failures = results
		.filter(({ id, articleIds }) => (id ? !articleIds.includes(id) : articleIds.length > 0))
		.map(({ text, id }) => ({ text, actual: id ?? 'no article' }));
	return { total: results.length, failures };
}

/**
 * @param {Example[]} examples
 * @returns {Record<'urgent' | 'routine' | 'diagnosis' | 'article', Metric>} A routine example fails
 *   only by being called urgent.
 */
export function evaluateExamples(examples) {
	return {
		urgent: measureTriage(examples, 'urgent', (level) => level === 'urgent'),
		routine: measureTriage(examples, 'routine', (level) => level !== 'urgent'),
		diagnosis: measureTriage(
			examples,
			'diagnosis_request',
			(level) => level === 'diagnosis_request',
		),
		article: measureRetrieval(examples),
	};
}
