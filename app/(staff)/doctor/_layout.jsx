import { useKeepAwake } from 'expo-keep-awake';
import { Stack } from 'expo-router';

export const unstable_settings = { anchor: 'index' };

export default function DoctorLayout() {
	// A doctor counts as online, and sees new patients, only while the app is open.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });

	return (
		<Stack screenOptions={{ headerShown: false }}>
			<Stack.Screen name="index" />
			<Stack.Screen name="[consultId]/prescribe" options={{ presentation: 'modal' }} />
			<Stack.Screen name="[consultId]/close" options={{ presentation: 'modal' }} />
		</Stack>
	);
}
