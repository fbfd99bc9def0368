import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Field from '@/components/forms/Field';
import IconButton from '@/components/ui/icon-button';
import Input from '@/components/ui/input';

/**
 * The parent owns `draft`, so that it can keep the text when sending fails.
 *
 * @param {object} props
 * @param {string} props.draft
 * @param {(draft: string) => void} props.onDraftChange
 * @param {(text: string) => void} props.onSend Receives the trimmed draft.
 * @param {number} props.maxLength
 * @param {boolean} props.isSendDisabled
 */
export default function MessageComposer({
	draft,
	onDraftChange,
	onSend,
	maxLength,
	isSendDisabled,
}) {
	const { t } = useTranslation();
	const text = draft.trim();
	const isTooLong = text.length > maxLength;

	return (
		<Field
			error={isTooLong ? { message: t('common.validation.maxLength', { maxLength }) } : undefined}
		>
			<View className="flex-row items-end gap-2">
				<Input
					multiline
					aria-label={t('common.message')}
					placeholder={t('common.message')}
					value={draft}
					onChangeText={onDraftChange}
					isInvalid={isTooLong}
					className="max-h-32 min-h-12 flex-1"
				/>
				<IconButton
					icon="arrow-up"
					color="on-accent"
					label={t('common.send')}
					disabled={isSendDisabled || isTooLong || text === ''}
					onPress={() => onSend(text)}
					className="h-12 w-12 bg-primary"
				/>
			</View>
		</Field>
	);
}
