import { useRouter, useSegments } from 'expo-router';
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

	const isSheetOpen = useSegments().includes('(sheets)');
	const isCovered = useContext(CoverContext) || isSheetOpen;
	const pendingScreenRef = useRef(null);

	function openPath(path) {
		// Navigating to Home from a pushed screen would stack a second copy of the tabs.
		if (path === '/' && router.canDismiss()) router.dismissTo(path);
		else router.navigate(path);
	}

	// Navigation waits for the app lock, and for a sheet, inside which iOS would present the screen.
	const openPendingScreen = useEffectEvent(() => {
		if (isCovered || pendingScreenRef.current === null) return;
		if (isOnboarded) openPath(getScreenPath(pendingScreenRef.current));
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
