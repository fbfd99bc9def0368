import { planNotifications } from '@/lib/reminders/planNotifications';
import { getNotificationBody } from '@/locales/getNotificationBody';

/**
 * @param {import('@/lib/reminders/planNotifications').PlanInput & { isDetailed: boolean }} input
 * @returns {import('@/device/notifications').NotificationRequest[]} The plan, with its text.
 */
export function buildRequests(input) {
	// Most notifications share their messages, and translating costs more than planning.
	const bodiesByMessages = {};
	return planNotifications(input).map(({ messages, series, ...request }) => {
		const messagesJson = JSON.stringify(messages);
		bodiesByMessages[messagesJson] ??= getNotificationBody(messages, input.isDetailed);
		return { ...request, body: bodiesByMessages[messagesJson] };
	});
}
