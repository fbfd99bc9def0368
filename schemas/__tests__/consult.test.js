import { createAnswersSchema, patientSchema, safetySchema } from '../consult';

beforeEach(() => {
	jest.useFakeTimers({ now: new Date('2026-06-15T12:00') });
});

describe('the birth date', () => {
	it('accepts a 13th birthday', () => {
		expect(patientSchema.shape.birthDate.parse('06/15/2013')).toBe('2013-06-15');
	});

	it.each([
		['06/16/2013', 'ages 13 and up'],
		['02/30/2001', 'MM/DD/YYYY'],
		['04/09/01', 'MM/DD/YYYY'],
		['04/09/1001', 'MM/DD/YYYY'],
		['04/09/2030', 'MM/DD/YYYY'],
	])('refuses %s', (text, expectedMessage) => {
		expect(() => patientSchema.shape.birthDate.parse(text)).toThrow(expectedMessage);
	});
});

it('refuses an unanswered safety check', () => {
	expect(safetySchema.safeParse({ redFlags: [] }).success).toBe(false);
});

it("drops the answers to another reason's questions", () => {
	const answers = createAnswersSchema('pregnancy').parse({
		pregnancyTest: 'positive',
		lastPeriod: 'unsure',
		pregnancyHistory: ['none'],
		breastfeeding: 'no',
		details: '',
		pmsHistory: ['bipolar'],
	});

	expect(answers).not.toHaveProperty('pmsHistory');
});

it.each([
	['(614) 555-0100', true],
	['+1 614.555.0100', true],
	['', true],
	['555-0100', false],
])('patient phone %j is valid: %s', (phone, expected) => {
	expect(patientSchema.shape.phone.safeParse(phone).success).toBe(expected);
});
