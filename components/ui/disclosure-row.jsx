import { Keyboard, View } from 'react-native';

import Icon from './icon';
import ListRow from './list-row';

/**
 * A row that shows a value, and below it the control that edits it while `isOpen` is true.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.label] Replaces `title` for screen readers.
 * @param {string} props.value
 * @param {boolean} props.isOpen
 * @param {(isOpen: boolean) => void} props.onOpenChange
 * @param {import('react').ReactNode} props.children
 */
export default function DisclosureRow({
	title,
	label = title,
	value,
	isOpen,
	onOpenChange,
	children,
}) {
	function handlePress() {
		Keyboard.dismiss();
		onOpenChange(!isOpen);
	}

	return (
		<View>
			<ListRow
				title={title}
				value={value}
				aria-label={`${label}, ${value}`}
				aria-expanded={isOpen}
				accessory={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
				onPress={handlePress}
			/>
			{isOpen && children}
		</View>
	);
}
