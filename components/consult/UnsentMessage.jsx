import { useTranslation } from 'react-i18next';

import MessageBubble from '@/components/chat/MessageBubble';
import Button from '@/components/ui/button';

/**
 * @param {object} props
 * @param {{ id: string, text: string, error?: Error & { code?: string } }} props.message
 * @param {import('@/hooks/consults/useConsultChat').ConsultChat} props.chat
 */
export default function UnsentMessage({ message, chat }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.chat' });
	const { text, error } = message;
	if (!error) return <MessageBubble isOwn text={text} caption={t('sending')} />;

	return (
		<MessageBubble isOwn text={text} caption={t('notSent', { context: error.code })}>
			<Button
				variant="surface"
				label={t('resend')}
				disabled={!chat.isConnected}
				onPress={() => chat.sendMessage(message)}
			/>
		</MessageBubble>
	);
}
