import { View } from 'react-native';

import Text from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/**
 * The label, hint and error around one control.
 *
 * @param {object} props
 * @param {string} [props.label]
 * @param {string} [props.hint]
 * @param {{ message?: string }} [props.error]
 * @param {import('react').ReactNode} props.children
 */
export default function Field({ label, hint, error, children }) {
	useAnnouncement(error?.message);

	return (
		<View className="gap-2">
			{label ? <Text className="text-sm font-semibold">{label}</Text> : null}
			{children}
			{error ? (
				<Text role="alert" className="text-sm font-medium text-danger">
					{error.message}
				</Text>
			) : null}
			{hint && !error ? <Text variant="secondary">{hint}</Text> : null}
		</View>
	);
}
