import { addDays, parse } from 'date-fns';

/** @typedef {import('@/device/notifications').NotificationRequest} NotificationRequest */
/** @typedef {import('@/device/notifications').Permission} Permission */

function getNextFireTime({ timestamp, dailyTime }, now) {
	if (!dailyTime) return timestamp;
	const timeToday = parse(dailyTime, 'HH:mm', now);
	return (timeToday > now ? timeToday : addDays(timeToday, 1)).getTime();
}

/**
 * An in-memory notification center that delivers by `Date.now()`, whether or not the app runs.
 *
 * @param {{ permission?: Permission, promptAnswer?: Permission }} [options]
 * @returns {import('@/device/notifications').NotificationsService & {
 *   listPending: () => NotificationRequest[],
 *   listFired: () => (NotificationRequest & { firedAt: number })[],
 *   setPermission: (permission: Permission) => void,
 *   tap: (id: string, action?: 'open' | 'taken') => void,
 * }} Both lists ascend by time. `listFired` includes dismissed notifications.
 */
export function createFakeNotifications({ permission = 'granted', promptAnswer = 'granted' } = {}) {
	const pendingById = new Map();
	const deliveredById = new Map();
	const firedRequests = [];
	let currentPermission = permission;
	let responseListener = null;
	let launchResponse = null;

	const listEntries = () =>
		[...pendingById.values()].sort((first, second) => first.firesAt - second.firesAt);

	function addPending(request, now) {
		pendingById.set(request.id, { request, firesAt: getNextFireTime(request, now) });
	}

	function deliverDue() {
		while (listEntries()[0]?.firesAt <= Date.now()) {
			const [{ request, firesAt }] = listEntries();
			pendingById.delete(request.id);
			deliveredById.set(request.id, request);
			firedRequests.push({ ...request, firedAt: firesAt });
			if (request.dailyTime) addPending(request, firesAt);
		}
	}

	function listPending() {
		deliverDue();
		return listEntries().map(({ request }) => request);
	}

	return {
		configure: async () => {},
		getPermission: async () => currentPermission,
		async requestPermission() {
			if (currentPermission === 'undetermined') currentPermission = promptAnswer;
			return currentPermission;
		},
		schedule: async (request) => addPending(request, Date.now()),
		cancel: async (id) => void pendingById.delete(id),
		listPendingIds: async () => listPending().map(({ id }) => id),
		async listDelivered() {
			deliverDue();
			return [...deliveredById.values()];
		},
		dismiss: async (id) => void deliveredById.delete(id),
		subscribeToResponses(listener) {
			responseListener = listener;
			if (launchResponse) listener(launchResponse);
			launchResponse = null;
			return () => (responseListener = null);
		},
		openSettings: async () => {},
		hasAlarmSettings: false,
		openAlarmSettings: async () => {},

		listPending,
		listFired() {
			deliverDue();
			return firedRequests;
		},
		setPermission(nextPermission) {
			currentPermission = nextPermission;
		},
		tap(id, action = 'open') {
			deliverDue();
			const response = { action, data: deliveredById.get(id).data };
			deliveredById.delete(id);
			if (responseListener) responseListener(response);
			else launchResponse = response;
		},
	};
}
