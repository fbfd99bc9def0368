import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import calendar from './en/calendar.json';
import common from './en/common.json';
import dayLog from './en/dayLog.json';
import home from './en/home.json';
import insights from './en/insights.json';
import onboarding from './en/onboarding.json';
import settings from './en/settings.json';

const translation = { calendar, common, dayLog, home, insights, onboarding, settings };

export const i18n = createInstance();

i18n.use(initReactI18next).init({
	lng: 'en',
	resources: { en: { translation } },
	initAsync: false,
	// React renders strings as text. Code that builds HTML must escape its own values.
	interpolation: { escapeValue: false },
});
