import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import MessageBubble from '@/components/chat/MessageBubble';
import MessageComposer from '@/components/chat/MessageComposer';
import MessageList from '@/components/chat/MessageList';
import QueryView from '@/components/network/QueryView';
import Card from '@/components/ui/card';
import Text from '@/components/ui/text';
import { MAX_MESSAGE_LENGTH } from '@/constants/consult';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatTime } from '@/lib/formatDates';

import UnsentMessage from './UnsentMessage';

/**
 * A consult's messages, prescriptions and summary, with a composer while it is active.
 *
 * @param {object} props
 * @param {import('@/api/client').Schemas['Consult']} props.consult
 * @param {import('@/hooks/consults/useConsultChat').ConsultChat} props.chat
 * @param {'patient' | 'doctor'} props.ownRole
 * @param {(prescription: object) => import('react').ReactElement} props.renderPrescription
 * @param {import('react').ReactElement | null} props.header
 * @param {import('react').ReactNode} [props.footer]
 */
export default function ConsultChat({
	consult,
	chat,
	ownRole,
	renderPrescription,
	header,
	footer,
}) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.chat' });
	const isOnline = useIsOnline();
	const { draft, setDraft } = chat;
	const isActive = consult.status === 'active';
	const connectionText = t(isOnline ? 'connecting' : 'offline');

	useAnnouncement(isActive && !chat.isConnected ? connectionText : null);
	useDiscardGuard(isActive && (draft.trim() !== '' || chat.unsentMessages.length > 0));

	function handleSend(text) {
		chat.sendMessage({ id: createUuid(), text });
		setDraft('');
	}

	function buildTimeline(messages) {
		const storedItems = [...messages, ...consult.prescriptions].sort(
			(first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
		);
		return [...storedItems, ...chat.unsentMessages];
	}

	function renderTimelineItem(item) {
		if (consult.prescriptions.includes(item)) return renderPrescription(item);
		if (chat.unsentMessages.includes(item)) return <UnsentMessage message={item} chat={chat} />;

		const caption = [item.doctorName, formatTime(item.createdAt)].filter(Boolean).join(' · ');
		return <MessageBubble text={item.text} isOwn={item.senderRole === ownRole} caption={caption} />;
	}

	const ending = (
		<View className="gap-3">
			{consult.summary ? (
				<Card title={t('summaryTitle')} subtitle={t('ended')}>
					<Text selectable>{consult.summary}</Text>
				</Card>
			) : null}
			{footer}
		</View>
	);

	return (
		<>
			<View className="flex-1 overflow-hidden">
				<QueryView query={chat.messagesQuery} hasGutter>
					{(messages) => (
						<MessageList
							messages={buildTimeline(messages)}
							renderMessage={renderTimelineItem}
							header={header}
							footer={isActive ? null : ending}
						/>
					)}
				</QueryView>
			</View>
			{isActive && (
				<View className="gap-2 px-4 pb-4 pt-2">
					{!chat.isConnected && (
						<Text role="alert" className="text-center text-sm font-medium text-warning">
							{connectionText}
						</Text>
					)}
					<MessageComposer
						draft={draft}
						onDraftChange={setDraft}
						onSend={handleSend}
						maxLength={MAX_MESSAGE_LENGTH}
						isSendDisabled={!chat.isConnected}
					/>
				</View>
			)}
		</>
	);
}
