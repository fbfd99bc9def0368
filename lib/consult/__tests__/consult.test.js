import { formatBirthDateInput } from '../birthDate';
import { getContiguousSequence, mergeMessages } from '../messages';
import { listAdvice, listRedFlagIds } from '../redFlags';

function buildMessages(sequences) {
	return sequences.map((sequence) => ({ sequence }));
}

describe('mergeMessages', () => {
	it('orders overlapping messages without repeating one', () => {
		const messages = mergeMessages(buildMessages([1, 3]), buildMessages([2, 3]));

		expect(messages).toEqual([{ sequence: 1 }, { sequence: 2 }, { sequence: 3 }]);
	});
});

describe('getContiguousSequence', () => {
	it.each([
		[[], 0],
		[[2, 3], 0],
		[[1, 2, 4, 5], 2],
		[[1, 2, 3], 3],
	])('of %j is %i', (sequences, expected) => {
		expect(getContiguousSequence(buildMessages(sequences))).toBe(expected);
	});
});

describe('formatBirthDateInput', () => {
	it.each([
		['04', '04'],
		['040', '04/0'],
		['04/', '04'],
		['040920011', '04/09/2001'],
		['4/9/2001', '04/09/2001'],
	])('formats %s as %s', (text, expected) => {
		expect(formatBirthDateInput(text)).toBe(expected);
	});
});

describe('listRedFlagIds', () => {
	it.each([
		['uti', true],
		['pms', false],
	])('for %s includes kidney infection: %s', (reason, expected) => {
		expect(listRedFlagIds(reason).includes('kidneyInfection')).toBe(expected);
	});
});

describe('listAdvice', () => {
	it('gives each advice once, most urgent first', () => {
		expect(listAdvice(['kidneyInfection', 'stroke', 'severePain'])).toEqual([
			'emergency',
			'sameDay',
		]);
	});
});
