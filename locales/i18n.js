import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import admin from './en/admin.json';
import assessment from './en/assessment.json';
import assistant from './en/assistant.json';
import birthControl from './en/birthControl.json';
import calendar from './en/calendar.json';
import care from './en/care.json';
import common from './en/common.json';
import consult from './en/consult.json';
import dayLog from './en/dayLog.json';
import doctor from './en/doctor.json';
import home from './en/home.json';
import insights from './en/insights.json';
import lock from './en/lock.json';
import onboarding from './en/onboarding.json';
import pharmacies from './en/pharmacies.json';
import privacy from './en/privacy.json';
import reminders from './en/reminders.json';
import report from './en/report.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import shop from './en/shop.json';
import sync from './en/sync.json';
import timer from './en/timer.json';
import transfer from './en/transfer.json';

const translation = {
	account,
	admin,
	assessment,
	assistant,
	birthControl,
	calendar,
	care,
	common,
	consult,
	dayLog,
	doctor,
	home,
	insights,
	lock,
	onboarding,
	pharmacies,
	privacy,
	reminders,
	report,
	settings,
	sharing,
	shop,
	sync,
	timer,
	transfer,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
	lng: 'en',
	resources: { en: { translation } },
	initAsync: false,
	// React renders strings as text. Code that builds HTML must escape its own values.
	interpolation: { escapeValue: false },
});
