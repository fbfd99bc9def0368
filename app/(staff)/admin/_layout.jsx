import { Stack } from 'expo-router';

export default function AdminLayout() {
	return (
		<Stack screenOptions={{ headerShown: false }}>
			<Stack.Screen name="(tabs)" />
			<Stack.Screen name="(sheets)" options={{ presentation: 'modal' }} />
		</Stack>
	);
}
