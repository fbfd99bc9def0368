import { View } from 'react-native';

import Text from '@/components/ui/text';
import { mergeClassNames } from '@/lib/mergeClassNames';

/**
 * @param {object} props
 * @param {string} props.text
 * @param {boolean} props.isOwn Whether the reader sent the message.
 * @param {string} [props.caption] The sender or time, shown below the bubble.
 * @param {import('react').ReactNode} [props.children] Shown inside the bubble, below the text.
 */
export default function MessageBubble({ text, isOwn, caption, children }) {
	return (
		<View
			className={mergeClassNames(
				'max-w-[90%] gap-1',
				isOwn ? 'items-end self-end' : 'items-start self-start',
			)}
		>
			<View
				className={mergeClassNames(
					'max-w-full gap-3 rounded-2xl px-4 py-3',
					isOwn ? 'rounded-br-md bg-primary' : 'rounded-bl-md bg-card',
				)}
			>
				<Text selectable className={mergeClassNames(isOwn && 'text-on-accent')}>
					{text}
				</Text>
				{children}
			</View>
			{caption ? (
				<Text variant="caption" className="px-1">
					{caption}
				</Text>
			) : null}
		</View>
	);
}
