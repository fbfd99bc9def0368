import { ScrollView } from 'react-native';

/**
 * The padded, scrolling content of a screen or sheet.
 *
 * @param {import('react-native').ScrollViewProps} props
 */
export default function ScrollBody(props) {
	return (
		<ScrollView
			// Lets a hardware keyboard scroll a body that has no control.
			focusable
			className="flex-1"
			contentContainerClassName="grow gap-4 px-4 pb-6 pt-2"
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="interactive"
			{...props}
		/>
	);
}
