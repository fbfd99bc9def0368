import { Pressable, View } from 'react-native';

import Text from '@/components/ui/text';
import { mergeClassNames } from '@/lib/mergeClassNames';

/**
 * Messages that one tap sends.
 *
 * @param {{ prompts: string[], isDisabled: boolean, onSend: (text: string) => void }} props
 */
export default function PromptList({ prompts, isDisabled, onSend }) {
	return (
		<View className={mergeClassNames('flex-row flex-wrap gap-2', isDisabled && 'opacity-50')}>
			{prompts.map((prompt) => (
				<Pressable
					key={prompt}
					role="button"
					disabled={isDisabled}
					onPress={() => onSend(prompt)}
					className="min-h-11 max-w-full justify-center rounded-full border border-border px-4 py-2 active:opacity-60"
				>
					<Text className="text-sm font-medium text-primary">{prompt}</Text>
				</Pressable>
			))}
		</View>
	);
}
