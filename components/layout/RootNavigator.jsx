import { Stack } from 'expo-router';
import { useSelector } from 'react-redux';

import AppLockGate from '@/components/lock/AppLockGate';
import { useClearExpiredSessionCache } from '@/hooks/account/useClearExpiredSessionCache';
import { selectPreferences } from '@/store/preferencesSlice';
import { selectProfile } from '@/store/profileSlice';

import AppFrame from './AppFrame';
import BackgroundTasks from './BackgroundTasks';
import RenderFailureScreen from './RenderFailureScreen';

/** Decides which route groups the user can reach. The first one available is the start screen. */
export default function RootNavigator() {
	const { appearance } = useSelector(selectPreferences);
	const { isOnboarded, isViewer, role } = useSelector(selectProfile);
	const isStaff = role !== 'user';
	useClearExpiredSessionCache();

	return (
		<AppLockGate appearance={appearance}>
			<AppFrame appearance={appearance}>
				<Stack
					screenOptions={{ headerShown: false }}
					unstable_screenErrorBoundary={RenderFailureScreen}
				>
					<Stack.Protected guard={isStaff}>
						<Stack.Screen name="(staff)" />
					</Stack.Protected>
					<Stack.Protected guard={!isStaff && isOnboarded}>
						<Stack.Screen name="(tabs)" />
						<Stack.Screen name="(screens)" />
						<Stack.Screen name="(sheets)" options={{ presentation: 'modal' }} />
					</Stack.Protected>
					<Stack.Protected guard={!isStaff && !isOnboarded && !isViewer}>
						<Stack.Screen name="(onboarding)" />
					</Stack.Protected>
					<Stack.Protected guard={!isStaff}>
						<Stack.Screen name="(viewer)" />
						<Stack.Screen name="(import)" />
					</Stack.Protected>
				</Stack>
				<BackgroundTasks />
			</AppFrame>
		</AppLockGate>
	);
}
