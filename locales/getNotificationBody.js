import { i18n } from './i18n';

/** @typedef {import('@/lib/reminders/planNotifications').Message} Message */

/**
 * @param {Message} message
 * @returns {string} A sentence that names the subject of `message`.
 */
export function getDetailedMessage({ key, values }) {
	return i18n.t(`reminders.detailed.${key}`, values);
}

function getDiscreetMessage({ key }) {
	return i18n.t([`reminders.discreet.${key}`, 'reminders.discreet.default']);
}

/**
 * @param {Message[]} messages
 * @param {boolean} isDetailed
 * @returns {string}
 */
export function getNotificationBody(messages, isDetailed) {
	const sentences = messages.map(isDetailed ? getDetailedMessage : getDiscreetMessage);
	return [...new Set(sentences)].join(' ');
}
