import { DEFAULT_SETTINGS } from '@/constants/cycle';
import { createDayLog } from '@/lib/dayLogs';

import { createDayLogSchema, toDayLogFormValues } from '../dayLog';

const FAHRENHEIT = { temperatureUnit: 'fahrenheit' };

function parseForm(values, settings) {
	const emptyValues = toDayLogFormValues(createDayLog({ date: '2026-01-01' }), 'celsius');
	return createDayLogSchema({ ...DEFAULT_SETTINGS, ...settings }).safeParse({
		...emptyValues,
		...values,
	});
}

it.each([
	['36,6', 36.6],
	[' 35 ', 35],
	['38.5', 38.5],
	['', null],
])('reads the temperature %p as %p', (temperature, expected) => {
	expect(parseForm({ temperature }).data.bbtC).toBe(expected);
});

it.each([
	['temperature', '34.9', 'Enter a temperature from 35.0 to 38.5 °C.'],
	['temperature', '36.6.1', 'Enter a temperature from 35.0 to 38.5 °C.'],
	['sleepHours', '25', 'Enter 0 to 24 hours.'],
	['exerciseMin', '1.5', 'Enter a whole number from 0 to 1440.'],
])('refuses %s %p with its range', (name, text, expectedMessage) => {
	expect(parseForm({ [name]: text }).error.issues[0].message).toBe(expectedMessage);
});

it('states the range in Fahrenheit', () => {
	const { error } = parseForm({ temperature: '104' }, FAHRENHEIT);

	expect(error.issues[0].message).toBe('Enter a temperature from 95.0 to 101.3 °F.');
});

it.each(['95', '97.8', '97.65', '101.3'])('shows %s °F as it was typed', (temperature) => {
	const { data } = parseForm({ temperature }, FAHRENHEIT);

	expect(toDayLogFormValues(data, 'fahrenheit').temperature).toBe(temperature);
});

it('maps a typed symptom to the built-in one of that name', () => {
	expect(parseForm({ newSymptom: ' tiredness ' }).data.symptoms).toEqual(['fatigue']);
});
