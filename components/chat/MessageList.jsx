import { FlatList } from 'react-native';

/**
 * A conversation that stays scrolled to its newest message.
 *
 * @param {object} props Other properties go to the `FlatList`.
 * @param {{ id: string }[]} props.messages Oldest first.
 * @param {(message: any) => import('react').ReactElement} props.renderMessage
 * @param {import('react').ReactElement} [props.header] Shown above the oldest message.
 * @param {import('react').ReactElement} [props.footer] Shown below the newest message.
 */
export default function MessageList({ messages, renderMessage, header, footer, ...listProps }) {
	return (
		<FlatList
			inverted
			focusable
			data={[...messages].reverse()}
			keyExtractor={(message) => message.id}
			renderItem={({ item }) => renderMessage(item)}
			ListHeaderComponent={footer}
			ListFooterComponent={header}
			contentContainerClassName="grow justify-end gap-3 px-4 py-2"
			keyboardShouldPersistTaps="handled"
			{...listProps}
		/>
	);
}
