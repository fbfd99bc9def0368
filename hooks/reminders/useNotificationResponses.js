import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '@/context/ServicesProvider';
import { toDateString } from '@/lib/dates';
import { takeDose } from '@/store/doseActions';
import { selectProfile } from '@/store/profileSlice';

function getScreenPath(screen) {
	const pathsByScreen = {
		home: '/',
		dayLog: `/log/${toDateString(new Date())}`,
		birthControl: '/birth-control',
		timer: '/timer',
		consults: '/consults',
	};
	return pathsByScreen[screen];
}

/** Opens the screen of a tapped notification, and checks the dose if Taken was tapped. */
export function useNotificationResponses() {
	const router = useRouter();
	const dispatch = useDispatch();
	const { notifications } = useServices();
	const { isOnboarded } = useSelector(selectProfile);

	const handleResponse = useEffectEvent(({ action, data }) => {
		if (action === 'taken') dispatch(takeDose(data.dose));
		if (isOnboarded) router.navigate(getScreenPath(data.screen));
	});

	useEffect(
		() => notifications.subscribeToResponses((response) => handleResponse(response)),
		[notifications],
	);
}
