import { birthControlSchema, createMethodFormValues } from '../birthControl';

function parseForm(type, changes) {
	return birthControlSchema.safeParse({
		...createMethodFormValues(type, '2026-06-15'),
		...changes,
	});
}

it.each([
	['pill', { regimen: 'combined84' }, 91],
	['ring', {}, 28],
	['injection', { intervalDays: '84' }, 84],
	['iud', { regimen: 'copper', replacementDate: '2036-06-15' }, 3653],
])('derives the schedule of a %s', (type, changes, expectedDays) => {
	expect(parseForm(type, changes).data.scheduleDays).toBe(expectedDays);
});

it.each([
	['pill', {}, 'Choose your pack type. Count the pills of each color, or check the leaflet.'],
	['iud', {}, 'Choose your IUD type.'],
	['injection', { intervalDays: '' }, "Enter the days until it's due, from 1 to 7305."],
	['injection', { intervalDays: '1.5' }, "Enter the days until it's due, from 1 to 7305."],
	[
		'implant',
		{ replacementDate: '2026-06-15' },
		'Pick a replacement date within 20 years after it was put in.',
	],
	['ring', { name: 'a'.repeat(61) }, 'Use at most 60 characters.'],
])('refuses a %s with %j', (type, changes, expectedMessage) => {
	expect(parseForm(type, changes).error.issues[0].message).toBe(expectedMessage);
});
