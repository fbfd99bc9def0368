import { FlatList } from 'react-native';

/**
 * A virtualized list with the spacing of `ScrollBody`.
 *
 * @param {import('react-native').FlatListProps<any>} props
 */
export default function ItemList(props) {
	return (
		<FlatList
			contentContainerClassName="grow gap-4 px-4 pb-24 pt-2"
			keyboardShouldPersistTaps="handled"
			{...props}
		/>
	);
}
