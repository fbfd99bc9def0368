import { Stack } from 'expo-router';

/** A stack whose routes draw their own headers, with `Screen` or `Sheet`. */
export default function StackLayout() {
	return <Stack screenOptions={{ headerShown: false }} />;
}
