import { Stack } from 'expo-router';
import { useSelector } from 'react-redux';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useFlushStorage } from '@/hooks/useFlushStorage';
import { selectPreferences } from '@/store/preferencesSlice';
import { selectProfile } from '@/store/profileSlice';

import AppFrame from './AppFrame';

/** Decides which route groups the user can reach. */
export default function RootNavigator() {
	const { appearance } = useSelector(selectPreferences);
	const { isOnboarded } = useSelector(selectProfile);
	const flushStorage = useFlushStorage();

	// Timers, which redux-persist writes on, stop once the app leaves the foreground.
	useAppStateChange(() => flushStorage.mutate());

	return (
		<AppFrame appearance={appearance}>
			<Stack screenOptions={{ headerShown: false }}>
				<Stack.Protected guard={isOnboarded}>
					<Stack.Screen name="(tabs)" />
					<Stack.Screen name="(screens)" />
					<Stack.Screen name="(sheets)" options={{ presentation: 'modal' }} />
				</Stack.Protected>
				<Stack.Protected guard={!isOnboarded}>
					<Stack.Screen name="(onboarding)" />
				</Stack.Protected>
			</Stack>
		</AppFrame>
	);
}
