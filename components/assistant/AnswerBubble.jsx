import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import MessageBubble from '@/components/chat/MessageBubble';
import BulletList from '@/components/ui/bullet-list';
import Text from '@/components/ui/text';

import AnswerFooter from './AnswerFooter';
import ContactButtons from './ContactButtons';
import UrgentCard from './UrgentCard';

function UrgentAnswer({ text, contacts }) {
	const [title, ...paragraphs] = text.split('\n\n');
	return (
		<UrgentCard title={title}>
			<Text selectable role="alert">
				{paragraphs.join('\n\n')}
			</Text>
			<ContactButtons contacts={contacts} />
			<AnswerFooter />
		</UrgentCard>
	);
}

function WarningSigns({ signs }) {
	const { t } = useTranslation();
	return (
		<View className="gap-1.5 rounded-xl bg-warning-tint p-3">
			<Text className="text-sm font-semibold text-warning">{t('assistant.warningSigns')}</Text>
			<BulletList items={signs} />
		</View>
	);
}

/** @param {{ message: import('@/store/assistantMessagesSlice').AssistantMessage }} props */
export default function AnswerBubble({ message }) {
	const { t } = useTranslation();
	const { level, contacts = [], warningSigns = [], sourceName } = message.details ?? {};
	if (level === 'urgent') return <UrgentAnswer text={message.text} contacts={contacts} />;

	return (
		<MessageBubble text={message.text} isOwn={false}>
			{warningSigns.length > 0 && <WarningSigns signs={warningSigns} />}
			{sourceName ? <Text variant="caption">{t('assistant.source', { sourceName })}</Text> : null}
			<AnswerFooter />
		</MessageBubble>
	);
}
