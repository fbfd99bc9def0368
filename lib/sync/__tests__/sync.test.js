import { correctClockOffset } from '../correctClockOffset';
import { getSyncDelayMs } from '../getSyncDelayMs';
import { splitIntoBatches } from '../splitIntoBatches';

describe('correctClockOffset', () => {
	it.each([
		['keeps an offset that a slow response explains', 1100, 0],
		['raises the offset of a clock that is behind', 20_000, 11_000],
		['lowers the offset of a clock that is ahead', 400, -600],
	])('%s', (title, serverTime, expectedOffsetMs) => {
		const times = { requestTime: 1000, serverTime, responseTime: 9000 };

		expect(correctClockOffset(0, times)).toBe(expectedOffsetMs);
	});
});

describe('getSyncDelayMs', () => {
	it.each([
		[1, 2000],
		[2, 4000],
		[5, 32_000],
		[2000, 300_000],
	])('backs off after %i failures to %i ms', (failureCount, expectedDelayMs) => {
		expect(getSyncDelayMs({ failureCount, hasPendingWork: true })).toBe(expectedDelayMs);
	});
});

describe('splitIntoBatches', () => {
	it.each([
		['no batch for no records', 0, 1, []],
		['at most 500 records a batch', 1001, 1, [500, 500, 1]],
		['smaller batches of long records', 100, 4000, [49, 49, 2]],
	])('returns %s', (title, recordCount, textLength, expectedSizes) => {
		const records = Array(recordCount).fill({ text: 'a'.repeat(textLength) });

		expect(splitIntoBatches(records).map((batch) => batch.length)).toEqual(expectedSizes);
	});
});
