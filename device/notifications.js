import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/locales/i18n';

/** @typedef {import('@/lib/reminders/planNotifications').PlannedNotification} PlannedNotification */
/** @typedef {PlannedNotification['data']} NotificationData */
/** @typedef {Omit<PlannedNotification, 'messages' | 'series'> & { body: string }} NotificationRequest */
/** @typedef {{ action: 'open' | 'taken', data: NotificationData }} NotificationResponse */
/** @typedef {'granted' | 'denied' | 'undetermined'} Permission */

/**
 * @typedef {object} NotificationsService Local notifications only: nothing is registered for push.
 * @property {() => Promise<void>} configure Must precede `schedule`. It can be repeated.
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {(request: NotificationRequest) => Promise<unknown>} schedule Replaces one of its `id`.
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<string[]>} listPendingIds
 * @property {() => Promise<{ id: string, data: NotificationData }[]>} listDelivered
 * @property {(id: string) => Promise<void>} dismiss
 * @property {(listener: (response: NotificationResponse) => void) => () => void} subscribeToResponses
 *   Reports each tap once, including the one that launched the app.
 * @property {() => Promise<void>} openSettings
 * @property {boolean} hasAlarmSettings Whether alerts are delayed until the user allows exact alarms.
 * @property {() => Promise<void>} openAlarmSettings
 */

const DOSE_CATEGORY = 'dose';
const TAKEN_ACTION = 'taken';
const URGENT_CHANNELS = ['timer', 'dose', 'visit'];
const CHANNELS = [...URGENT_CHANNELS, 'reminder'];
const ANDROID_12_API_LEVEL = 31;

function createChannel(channel) {
	const { HIGH, DEFAULT } = Notifications.AndroidImportance;
	return Notifications.setNotificationChannelAsync(channel, {
		name: i18n.t(`reminders.channels.${channel}`),
		importance: URGENT_CHANNELS.includes(channel) ? HIGH : DEFAULT,
		enableVibrate: true,
	});
}

async function configure() {
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			// Android shows no banner without sound.
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});
	if (Platform.OS === 'android') await Promise.all(CHANNELS.map(createChannel));
	await Notifications.setNotificationCategoryAsync(DOSE_CATEGORY, [
		{
			identifier: TAKEN_ACTION,
			buttonTitle: i18n.t('birthControl.taken'),
			// A background action would be lost while the app is not running.
			options: { opensAppToForeground: true },
		},
	]);
}

// Before its first prompt, Android 13 reports `denied` with `canAskAgain`.
function toPermission({ status, canAskAgain }) {
	if (status === 'granted') return 'granted';
	return canAskAgain ? 'undetermined' : 'denied';
}

function buildTrigger({ channel: channelId, timestamp, dailyTime }) {
	const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
	if (!dailyTime) return { type: DATE, date: timestamp, channelId };
	const [hour, minute] = dailyTime.split(':').map(Number);
	return { type: DAILY, hour, minute, channelId };
}

function schedule(request) {
	const { id, channel, body, data } = request;
	return Notifications.scheduleNotificationAsync({
		identifier: id,
		content: {
			title: i18n.t('common.appName'),
			body,
			data,
			sound: true,
			interruptionLevel: URGENT_CHANNELS.includes(channel) ? 'timeSensitive' : 'active',
			...(data.dose && { categoryIdentifier: DOSE_CATEGORY }),
		},
		trigger: buildTrigger(request),
	});
}

async function listPendingIds() {
	const requests = await Notifications.getAllScheduledNotificationsAsync();
	return requests.map(({ identifier }) => identifier);
}

async function listDelivered() {
	const delivered = await Notifications.getPresentedNotificationsAsync();
	// The summary that Android adds to a group of notifications has no data.
	return delivered.map(({ request }) => ({
		id: request.identifier,
		data: request.content.data ?? {},
	}));
}

function subscribeToResponses(listener) {
	let lastResponseKey = null;

	function handleResponse({ actionIdentifier, notification: { date, request } }) {
		// The response that launched the app can arrive as an event too.
		const responseKey = [request.identifier, date, actionIdentifier].join('/');
		if (responseKey === lastResponseKey) return;
		lastResponseKey = responseKey;

		Notifications.clearLastNotificationResponse();
		// Android leaves a notification in place after one of its buttons is tapped.
		Notifications.dismissNotificationAsync(request.identifier);
		listener({
			action: actionIdentifier === TAKEN_ACTION ? 'taken' : 'open',
			data: request.content.data,
		});
	}

	const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
	const launchResponse = Notifications.getLastNotificationResponse();
	if (launchResponse) handleResponse(launchResponse);
	return () => subscription.remove();
}

/** @type {NotificationsService} */
export const notifications = {
	configure,
	getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
	requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
	schedule,
	cancel: Notifications.cancelScheduledNotificationAsync,
	listPendingIds,
	listDelivered,
	dismiss: Notifications.dismissNotificationAsync,
	subscribeToResponses,
	openSettings: () => Linking.openSettings(),
	hasAlarmSettings: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
	openAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
};
