import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import Icon from './icon';
import Text from './text';

const TAB_BAR_CLEARANCE = 76;
const VISIBILITY_MS = { success: 2500, error: 6000 };

function ToastBody({ icon, message }) {
	if (!message) return null;
	return (
		<View className="mx-4 flex-row items-center gap-2 rounded-2xl bg-foreground px-4 py-3">
			<Icon name={icon} size={20} color="background" />
			<Text className="shrink text-sm font-medium text-background">{message}</Text>
		</View>
	);
}

const TOAST_CONFIG = {
	success: ({ text1 }) => <ToastBody icon="checkmark-circle" message={text1} />,
	error: ({ text1 }) => <ToastBody icon="alert-circle" message={text1} />,
};

/**
 * An open iOS sheet covers toasts, so a sheet shows its own errors inline.
 *
 * @param {string} message
 * @param {'success' | 'error'} [type]
 */
export function showToast(message, type = 'success') {
	// The keyboard would cover the toast.
	Keyboard.dismiss();
	Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
	AccessibilityInfo.announceForAccessibility(message);
}

/** Renders the toasts of `showToast`. */
export default function ToastHost() {
	const insets = useSafeAreaInsets();
	return (
		<Toast
			config={TOAST_CONFIG}
			position="bottom"
			bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
		/>
	);
}
