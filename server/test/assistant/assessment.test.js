import { describe, expect, it } from 'vitest';

import { assessHealth } from '../../src/assistant/assessment.js';
import { buildAnswers, buildSummary } from './fixtures.js';

function listTitles(level, answerFields, cycleSummary) {
	const { findings } = assessHealth({ answers: buildAnswers(answerFields), cycleSummary });
	return findings.filter((finding) => finding.level === level).map((finding) => finding.title);
}

describe('assessHealth', () => {
	it('lists what looks typical', () => {
		expect(listTitles('typical')).toEqual(['Flow', 'Period pain', 'Mood', 'Sleep']);
	});

	it.each([
		[{ flow: 'heavy' }, 'Heavy flow'],
		[{ pain: 'disruptive' }, 'Period pain'],
		[{ symptoms: ['burningUrination'] }, 'Burning when you pee'],
		[{ symptoms: ['hotFlashes'] }, 'Hot flashes'],
	])('suggests raising %j with a doctor', (answerFields, title) => {
		expect(listTitles('discuss', answerFields)).toEqual([title]);
	});

	it.each([
		'hourlySoaking',
		'severePain',
		'illWithProduct',
		'chest',
		'leg',
		'neurological',
		'fainting',
		'selfHarm',
	])('treats the sign %s as urgent', (sign) => {
		expect(listTitles('urgent', { urgentSigns: [sign] })).toHaveLength(1);
	});

	it.each([
		{ symptoms: ['burningUrination', 'fever'] },
		{ symptoms: ['bellyPain'], pregnancy: 'possible' },
		{ symptoms: ['headaches'], pregnancy: 'postpartum' },
	])('treats the combination %j as urgent', (answerFields) => {
		expect(listTitles('urgent', answerFields)).toHaveLength(1);
	});

	it('offers each contact once', () => {
		const answers = buildAnswers({ urgentSigns: ['chest', 'selfHarm'] });

		expect(assessHealth({ answers }).contacts).toEqual(['emergency', 'crisisCall', 'crisisText']);
	});

	it.each([
		[{ averageCycleLength: 42 }, 'Cycle length'],
		[{ averagePeriodLength: 8 }, 'Period length'],
		[{ regularity: 'longGap' }, 'Regularity'],
		[{ nextPeriod: { startDate: '2026-06-06', daysUntilStart: -9, rangeDays: 2 } }, 'Late period'],
	])('suggests raising the summary %j with a doctor', (summaryFields, title) => {
		expect(listTitles('discuss', {}, buildSummary(summaryFields))).toEqual([title]);
	});

	it('uses the wider cycle range for a teen', () => {
		const summary = buildSummary({ averageCycleLength: 42 });

		expect(listTitles('typical', { ageGroup: 'under18' }, summary)).toContain('Cycle length');
	});

	it('does not judge a cycle length that was not measured', () => {
		const summary = buildSummary({ cycleCount: 1, regularity: 'unknown' });

		expect(listTitles('typical', {}, summary)).not.toContain('Cycle length');
	});
});
