import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import MessageBubble from '@/components/chat/MessageBubble';
import MessageList from '@/components/chat/MessageList';
import Text from '@/components/ui/text';
import { MAX_MESSAGE_COUNT } from '@/constants/assistant';
import { useQuickPrompts } from '@/hooks/assistant/useQuickPrompts';

import AnswerBubble from './AnswerBubble';
import PromptList from './PromptList';
import RequestStatus from './RequestStatus';

const LIST_PADDING = 16;
const MAX_QUICK_PROMPT_COUNT = 2;

function listFollowUps(messages, quickPrompts) {
	const { level, suggestions = [] } = messages.at(-1).details ?? {};
	if (level === 'urgent') return [];
	if (suggestions.length > 0) return suggestions;
	return quickPrompts
		.filter((prompt) => prompt !== messages.at(-2)?.text)
		.slice(0, MAX_QUICK_PROMPT_COUNT);
}

/**
 * @param {object} props
 * @param {import('@/store/assistantMessagesSlice').AssistantMessage[]} props.messages Not empty.
 * @param {Parameters<typeof RequestStatus>[0]['request']} props.request
 * @param {boolean} props.isSendDisabled
 */
export default function Conversation({ messages, request, isSendDisabled }) {
	const { t } = useTranslation();
	const quickPrompts = useQuickPrompts();
	const listRef = useRef(null);
	const [listHeight, setListHeight] = useState(Infinity);
	const [newestHeight, setNewestHeight] = useState(0);
	const newestMessage = messages.at(-1);

	// The list is inverted, so an answer taller than it would otherwise open at its last line.
	const offset = Math.max(0, newestHeight + LIST_PADDING - listHeight);
	useEffect(() => {
		listRef.current.scrollToOffset({ offset, animated: false });
	}, [offset, newestMessage.id]);

	function renderMessage(message) {
		const isOwn = message.role === 'user';
		const bubble = isOwn ? (
			<MessageBubble text={message.text} isOwn />
		) : (
			<AnswerBubble message={message} />
		);
		if (message !== newestMessage) return bubble;

		return (
			<View
				className="gap-3"
				onLayout={(event) => setNewestHeight(event.nativeEvent.layout.height)}
			>
				{bubble}
				{isOwn ? (
					<RequestStatus request={request} />
				) : (
					<PromptList
						prompts={listFollowUps(messages, quickPrompts)}
						isDisabled={isSendDisabled}
						onSend={request.sendQuestion}
					/>
				)}
			</View>
		);
	}

	return (
		<MessageList
			ref={listRef}
			messages={messages}
			renderMessage={renderMessage}
			header={
				<Text variant="caption" className="text-center">
					{t('assistant.historyLimit', { messageCount: MAX_MESSAGE_COUNT })}
				</Text>
			}
			onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
		/>
	);
}
