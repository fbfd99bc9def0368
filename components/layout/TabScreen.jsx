import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import WriteFailureNotice from '@/components/storage/WriteFailureNotice';
import Text from '@/components/ui/text';

import ScrollBody from './ScrollBody';

/**
 * The frame of a tab, with a large title.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.actions] Shown at the end of the title row.
 * @param {boolean} [props.isScrollable] False when `children` is a list that scrolls by itself.
 * @param {import('react').ReactNode} props.children
 */
export default function TabScreen({ title, actions, isScrollable = true, children }) {
	const insets = useSafeAreaInsets();
	return (
		<View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
			<View className="min-h-16 flex-row items-center gap-1 px-4 pt-2">
				<Text variant="largeTitle" className="flex-1">
					{title}
				</Text>
				{actions}
			</View>
			<WriteFailureNotice />
			{isScrollable ? <ScrollBody>{children}</ScrollBody> : children}
		</View>
	);
}
