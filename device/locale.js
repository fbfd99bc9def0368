import { getCalendars, getLocales } from 'expo-localization';

/**
 * @typedef {object} LocaleService
 * @property {() => 'celsius' | 'fahrenheit'} getTemperatureUnit
 * @property {() => string} getTimeZone An IANA name. Unlike `Date` on Hermes, it follows travel
 *   without a restart.
 */

/** @type {LocaleService} */
export const locale = {
	getTemperatureUnit: () => getLocales()[0].temperatureUnit ?? 'celsius',
	getTimeZone: () => getCalendars()[0].timeZone,
};
