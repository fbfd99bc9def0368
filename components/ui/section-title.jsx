import Text from './text';

/**
 * The heading above a group of rows or cards.
 *
 * @param {{ children: string }} props
 */
export default function SectionTitle({ children }) {
	return (
		<Text role="heading" variant="secondary" className="px-4 font-semibold">
			{children}
		</Text>
	);
}
