import IconButton from './icon-button';

/**
 * Floats over an `ItemList`, whose bottom padding keeps the last item clear of it.
 *
 * @param {{ label: string, onPress: () => void }} props
 */
export default function FloatingAddButton({ label, onPress }) {
	return (
		<IconButton
			icon="add"
			color="on-accent"
			label={label}
			onPress={onPress}
			className="absolute bottom-5 right-5 h-14 w-14 bg-primary"
		/>
	);
}
