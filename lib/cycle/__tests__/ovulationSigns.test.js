import { buildTemperatureLogs } from '@/test/history';

import { findOvulationSign } from '../ovulationSigns';

const BASELINE = [36.4, 36.6, 36.5, 36.4, 36.5, 36.4];

it.each([
	['a rise of exactly 0.2 °C', [36.8, 36.8, 36.8], '2026-01-06'],
	['a rise of 0.19 °C', [36.79, 36.8, 36.8], undefined],
	['two high readings', [36.9, 36.9], undefined],
	['a fever', [38, 38.2, 38.1], undefined],
])('dates ovulation after %s', (_, temperatures, expected) => {
	const sign = findOvulationSign(
		buildTemperatureLogs('2026-01-01', [...BASELINE, ...temperatures]),
	);

	expect(sign?.ovulationDate).toBe(expected);
});

it('dates ovulation from the first positive test of the latest run', () => {
	const sign = findOvulationSign([
		{ date: '2026-01-10', ovulationTest: 'positive' },
		{ date: '2026-01-11', ovulationTest: 'negative' },
		{ date: '2026-01-12', ovulationTest: 'positive' },
		{ date: '2026-01-13', ovulationTest: 'peak' },
	]);

	expect(sign).toEqual({ type: 'test', ovulationDate: '2026-01-13' });
});
