import { Stack } from 'expo-router';
import { useSelector } from 'react-redux';

import { selectProfile } from '@/store/profileSlice';

export default function StaffLayout() {
	const { role } = useSelector(selectProfile);
	return (
		<Stack screenOptions={{ headerShown: false }}>
			<Stack.Protected guard={role === 'doctor'}>
				<Stack.Screen name="doctor" />
			</Stack.Protected>
			<Stack.Protected guard={role !== 'doctor'}>
				<Stack.Screen name="admin" />
			</Stack.Protected>
		</Stack>
	);
}
