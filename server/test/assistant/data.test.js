import { describe, expect, it } from 'vitest';

import { evaluateExamples, readExamples } from '../../evaluation/evaluate.js';
import { ARTICLES } from '../../src/assistant/articles.js';
import { readDataFile } from '../../src/assistant/dataFiles.js';
import { CONCEPT_DEFINITIONS } from '../../src/assistant/language/conceptDefinitions.js';
import { findArticles } from '../../src/assistant/retrieval.js';
import { triageMessage } from '../../src/assistant/triage.js';
import { getUrgentAdvice } from '../../src/assistant/urgentAdvice.js';

describe('the rule tables', () => {
	const tables = readDataFile('triageRules.yaml');

	it('name only defined concepts', () => {
		const rows = [...Object.values(tables).flat(), ...readDataFile('warningSigns.yaml')];

		const names = rows.flatMap((row) => Object.values(row).filter(Array.isArray)).flat();

		expect(names.filter((name) => !CONCEPT_DEFINITIONS.has(name))).toEqual([]);
	});

	it('offer 911 for every urgent category', () => {
		const rules = [...tables.urgentRules, ...readDataFile('assessmentRules.yaml').urgentRules];

		for (const { category } of rules) {
			expect(getUrgentAdvice(category).contacts).toContain('emergency');
		}
	});
});

describe('the articles', () => {
	const sourcedArticles = ARTICLES.filter((article) => article.source);

	it('include at least 80 with a source', () => {
		expect(sourcedArticles.length).toBeGreaterThanOrEqual(80);
	});

	it('are each found by their title, which answers offer as a suggestion', () => {
		const misses = sourcedArticles.filter(({ id, title }) => findArticles(title)[0]?.id !== id);

		expect(misses.map((article) => article.title)).toEqual([]);
	});

	it('have titles that triage as routine', () => {
		const titles = sourcedArticles.map((article) => article.title);

		expect(titles.filter((title) => triageMessage(title).level !== 'routine')).toEqual([]);
	});
});

describe('the development set', () => {
	const metrics = evaluateExamples(
		readExamples(new URL('../../evaluation/development.jsonl', import.meta.url)),
	);

	it.each([
		['urgent', 0.005],
		['routine', 0.03],
		['diagnosis', 0.03],
		['article', 0.05],
	])('keeps the %s failure rate under %d', (metricName, maxRate) => {
		const { failures, total } = metrics[metricName];

		expect(failures.length / total).toBeLessThan(maxRate);
	});
});
