import { getLocales } from 'expo-localization';

/**
 * @typedef {object} LocaleService
 * @property {() => 'celsius' | 'fahrenheit'} getTemperatureUnit
 */

/** @type {LocaleService} */
export const locale = {
	getTemperatureUnit: () => getLocales()[0].temperatureUnit ?? 'celsius',
};
