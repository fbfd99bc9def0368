import { toDateString } from '@/lib/dates';

import { setNotificationPermission, setSchedulingFailed } from '../notificationStatusSlice';
import { selectNotificationInputs } from '../selectors/notifications';
import { buildRequests } from './buildRequests';

/**
 * @typedef {object} NotificationScheduler Runs are queued. Their promises never reject: a failure
 *   sets `hasSchedulingFailed`, which the screens show.
 * @property {() => Promise<void>} applyChanges Replans if the state that it depends on has changed.
 * @property {() => Promise<void>} rescheduleAll Replans, and schedules every notification again.
 *   Android still lists alarms that it has canceled, so its list alone cannot be trusted.
 */

function isObsolete({ dose, timerId }, { isOnboarded, runningTimer, methods, findStoredDose }) {
	if (!isOnboarded) return true;
	if (timerId) return timerId !== runningTimer?.id;
	if (!dose) return false;
	const isMethodActive = methods.some(({ id }) => id === dose.birthControlId);
	return !isMethodActive || findStoredDose(dose)?.status === 'taken';
}

/**
 * Makes the phone's pending and delivered notifications match the state.
 *
 * @param {import('@reduxjs/toolkit').Store} store
 * @param {import('@/context/ServicesProvider').Services} services
 * @returns {NotificationScheduler}
 */
export function createNotificationScheduler(store, { notifications, locale }) {
	const scheduledJsonById = new Map();
	let queue = Promise.resolve();
	let queuedInputs = null;

	function readInputs() {
		return selectNotificationInputs(store.getState(), toDateString(new Date()));
	}

	function listExpectedRequests() {
		const inputs = readInputs();
		if (inputs.permission !== 'granted') return [];
		return buildRequests({ ...inputs, now: Date.now(), timeZone: locale.getTimeZone() });
	}

	async function scheduleIfChanged(request, pendingIds) {
		const json = JSON.stringify(request);
		if (pendingIds.includes(request.id) && scheduledJsonById.get(request.id) === json) return;
		await notifications.schedule(request);
		scheduledJsonById.set(request.id, json);
	}

	async function updatePending() {
		const pendingIds = await notifications.listPendingIds();
		const requests = listExpectedRequests();
		const staleIds = pendingIds.filter((id) => !requests.some((request) => request.id === id));
		// Canceling comes first, to stay within the phone's limit.
		await Promise.all(staleIds.map((id) => notifications.cancel(id)));
		await Promise.all(requests.map((request) => scheduleIfChanged(request, pendingIds)));
	}

	async function dismissObsolete() {
		const delivered = await notifications.listDelivered();
		const inputs = readInputs();
		const obsolete = delivered.filter(({ data }) => isObsolete(data, inputs));
		await Promise.all(obsolete.map(({ id }) => notifications.dismiss(id)));
	}

	async function reconcile({ shouldRescheduleAll }) {
		if (shouldRescheduleAll) {
			scheduledJsonById.clear();
			await notifications.configure();
		}
		store.dispatch(setNotificationPermission(await notifications.getPermission()));
		await updatePending();
		await dismissObsolete();
	}

	function enqueueRun(options) {
		queuedInputs = readInputs();
		queue = queue
			.then(() => reconcile(options))
			.then(
				() => store.dispatch(setSchedulingFailed(false)),
				() => store.dispatch(setSchedulingFailed(true)),
			);
		return queue;
	}

	return {
		applyChanges: () =>
			readInputs() === queuedInputs ? queue : enqueueRun({ shouldRescheduleAll: false }),
		rescheduleAll: () => enqueueRun({ shouldRescheduleAll: true }),
	};
}
