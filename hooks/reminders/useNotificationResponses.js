import { useRouter } from 'expo-router';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { CoverContext } from '@/context/CoverContext';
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

	const isCovered = useContext(CoverContext);
	const pendingScreenRef = useRef(null);

	// Navigation waits for the app lock, since iOS could present a new sheet above its cover.
	const openPendingScreen = useEffectEvent(() => {
		if (isCovered || pendingScreenRef.current === null) return;
		if (isOnboarded) router.navigate(getScreenPath(pendingScreenRef.current));
		pendingScreenRef.current = null;
	});

	useEffect(() => {
		openPendingScreen();
	}, [isCovered]);

	useEffect(
		() =>
			notifications.subscribeToResponses(({ action, data }) => {
				if (action === 'taken') dispatch(takeDose(data.dose));
				pendingScreenRef.current = data.screen;
				openPendingScreen();
			}),
		[notifications, dispatch],
	);
}
