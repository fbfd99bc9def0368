import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { notifications } from '../notifications';

jest.mock('expo-notifications', () => ({
	AndroidImportance: { DEFAULT: 5, HIGH: 6 },
	SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
	addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
	cancelScheduledNotificationAsync: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	dismissNotificationAsync: jest.fn(),
	getAllScheduledNotificationsAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getPermissionsAsync: jest.fn(),
	getPresentedNotificationsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	setNotificationCategoryAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));

const DOSE_DATA = { screen: 'birthControl', dose: { birthControlId: 'a', dueDate: '2026-06-15' } };

function buildResponse(actionIdentifier, date = 1000) {
	return {
		actionIdentifier,
		notification: { date, request: { identifier: 'dose/1', content: { data: DOSE_DATA } } },
	};
}

function subscribeWithLaunchResponse(launchResponse) {
	Notifications.getLastNotificationResponse.mockReturnValueOnce(launchResponse);
	const listener = jest.fn();
	notifications.subscribeToResponses(listener);
	const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
	return { listener, emitResponse };
}

describe('configure', () => {
	it('creates the channels on Android only', async () => {
		await notifications.configure();

		expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
			Platform.select({
				ios: [],
				android: [
					['timer', { name: 'Timers', importance: 6, enableVibrate: true }],
					['dose', { name: 'Important reminders', importance: 6, enableVibrate: true }],
					['visit', { name: 'Visits', importance: 6, enableVibrate: true }],
					['reminder', { name: 'Reminders', importance: 5, enableVibrate: true }],
				],
			}),
		);
	});

	it('registers a Taken button that opens the app', async () => {
		await notifications.configure();

		expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
			{ identifier: 'taken', buttonTitle: 'Taken', options: { opensAppToForeground: true } },
		]);
	});

	it('shows alerts while the app is open', async () => {
		await notifications.configure();

		const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
		expect(await handleNotification()).toEqual({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		});
	});
});

describe('pending and delivered notifications', () => {
	it('schedules a dose as a dated, time-sensitive alert with the Taken button', async () => {
		await notifications.schedule({
			id: 'dose/1',
			channel: 'dose',
			timestamp: 1_781_539_200_000,
			body: 'Text',
			data: DOSE_DATA,
		});

		expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
			identifier: 'dose/1',
			content: {
				title: 'Sorrel',
				body: 'Text',
				data: DOSE_DATA,
				sound: true,
				interruptionLevel: 'timeSensitive',
				categoryIdentifier: 'dose',
			},
			trigger: { type: 'date', date: 1_781_539_200_000, channelId: 'dose' },
		});
	});

	it('schedules a logging reminder as a daily trigger', async () => {
		const data = { screen: 'dayLog' };

		await notifications.schedule({
			id: 'log/08:05',
			channel: 'reminder',
			dailyTime: '08:05',
			body: 'Text',
			data,
		});

		expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
			identifier: 'log/08:05',
			content: { title: 'Sorrel', body: 'Text', data, sound: true, interruptionLevel: 'active' },
			trigger: { type: 'daily', hour: 8, minute: 5, channelId: 'reminder' },
		});
	});

	it('cancels by identifier', async () => {
		await notifications.cancel('dose/1');

		expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('dose/1');
	});

	it('lists the pending identifiers', async () => {
		Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
			{ identifier: 'dose/1' },
		]);

		expect(await notifications.listPendingIds()).toEqual(['dose/1']);
	});

	it('lists the delivered notifications with their data', async () => {
		Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
			buildResponse('').notification,
		]);

		expect(await notifications.listDelivered()).toEqual([{ id: 'dose/1', data: DOSE_DATA }]);
	});
});

describe('permissions', () => {
	it.each([
		['granted', true, 'granted'],
		['undetermined', true, 'undetermined'],
		['denied', true, 'undetermined'],
		['denied', false, 'denied'],
	])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
		Notifications.getPermissionsAsync.mockResolvedValueOnce({ status, canAskAgain });

		expect(await notifications.getPermission()).toBe(expected);
	});

	it("returns the prompt's answer", async () => {
		Notifications.requestPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });

		expect(await notifications.requestPermission()).toBe('granted');
	});

	it('opens the exact-alarm setting by its intent', async () => {
		jest.spyOn(Linking, 'sendIntent').mockResolvedValueOnce();

		await notifications.openAlarmSettings();

		expect(Linking.sendIntent).toHaveBeenCalledWith(
			'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
		);
	});
});

describe('responses', () => {
	it('reports the launching response once, even if it also arrives as an event', () => {
		const { listener, emitResponse } = subscribeWithLaunchResponse(buildResponse('taken'));

		emitResponse(buildResponse('taken'));

		expect(listener.mock.calls).toEqual([[{ action: 'taken', data: DOSE_DATA }]]);
	});

	it('reports a tap on each delivery of a repeating notification', () => {
		const { listener, emitResponse } = subscribeWithLaunchResponse(null);

		emitResponse(buildResponse('expo.modules.notifications.actions.DEFAULT', 1000));
		emitResponse(buildResponse('expo.modules.notifications.actions.DEFAULT', 2000));

		expect(listener.mock.calls.map(([{ action }]) => action)).toEqual(['open', 'open']);
	});

	it('clears a handled response', () => {
		subscribeWithLaunchResponse(buildResponse('taken'));

		expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
	});

	it('dismisses the notification whose button was tapped', () => {
		subscribeWithLaunchResponse(buildResponse('taken'));

		expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('dose/1');
	});
});
