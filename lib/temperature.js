import { roundToDecimals } from './numbers';

// Three stored decimals let a two-decimal Fahrenheit reading convert back unchanged.
const STORED_TEMPERATURE_DECIMALS = 3;
const DISPLAYED_TEMPERATURE_DECIMALS = 2;

/**
 * @param {number} temperature
 * @param {'celsius' | 'fahrenheit'} unit The unit of `temperature`.
 * @returns {number} Degrees Celsius, at the stored precision.
 */
export function convertToCelsius(temperature, unit) {
	const celsius = unit === 'fahrenheit' ? (temperature - 32) / 1.8 : temperature;
	return roundToDecimals(celsius, STORED_TEMPERATURE_DECIMALS);
}

/**
 * @param {number} celsius
 * @param {'celsius' | 'fahrenheit'} unit
 * @returns {number} Degrees in `unit`, at the displayed precision.
 */
export function convertFromCelsius(celsius, unit) {
	const temperature = unit === 'fahrenheit' ? celsius * 1.8 + 32 : celsius;
	return roundToDecimals(temperature, DISPLAYED_TEMPERATURE_DECIMALS);
}
