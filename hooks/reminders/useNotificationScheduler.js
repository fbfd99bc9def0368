import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { useServices } from '@/context/ServicesProvider';
import { selectConsultWaitingSince } from '@/store/consultAlertsSlice';
import { createNotificationScheduler } from '@/store/notifications/createNotificationScheduler';
import { selectHasSchedulingFailed } from '@/store/notificationStatusSlice';
import { requestNotificationPermission } from '@/store/reminderActions';

import { useAppStateChange } from '../useAppStateChange';
import { useNotificationResponses } from './useNotificationResponses';

const RETRY_INTERVAL_MS = 10_000;

/** Keeps the phone's notifications in step with the state, and handles taps on them. */
export function useNotificationScheduler() {
	const store = useStore();
	const dispatch = useDispatch();
	const services = useServices();
	const hasSchedulingFailed = useSelector(selectHasSchedulingFailed);
	const isWaitingForDoctor = useSelector(selectConsultWaitingSince) !== null;
	const [scheduler] = useState(() => createNotificationScheduler(store, services));

	useEffect(() => {
		scheduler.rescheduleAll();
		return store.subscribe(scheduler.applyChanges);
	}, [scheduler, store]);

	useAppStateChange((appState) => {
		if (appState === 'active') scheduler.rescheduleAll();
	});

	useEffect(() => {
		if (!hasSchedulingFailed) return undefined;
		const intervalId = setInterval(scheduler.rescheduleAll, RETRY_INTERVAL_MS);
		return () => clearInterval(intervalId);
	}, [hasSchedulingFailed, scheduler]);

	useEffect(() => {
		if (isWaitingForDoctor) dispatch(requestNotificationPermission());
	}, [isWaitingForDoctor, dispatch]);

	useNotificationResponses();
}
