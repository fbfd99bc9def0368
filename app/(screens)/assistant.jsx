import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import AssistantIntro from '@/components/assistant/AssistantIntro';
import AssistantMenu from '@/components/assistant/AssistantMenu';
import Conversation from '@/components/assistant/Conversation';
import MessageComposer from '@/components/chat/MessageComposer';
import Screen from '@/components/layout/Screen';
import OfflineNotice from '@/components/network/OfflineNotice';
import { MAX_QUESTION_LENGTH } from '@/constants/assistant';
import { useAnswerRequest } from '@/hooks/assistant/useAnswerRequest';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { selectAssistantMessages } from '@/store/assistantMessagesSlice';

export default function AssistantScreen() {
	const { t } = useTranslation();
	const messages = useSelector(selectAssistantMessages);
	const request = useAnswerRequest();
	const isOnline = useIsOnline();
	const [draft, setDraft] = useState('');
	const isSendDisabled = !isOnline || request.isPending;
	const hasMessages = messages.length > 0;

	useDiscardGuard(draft.trim() !== '');

	function sendDraft(text) {
		request.sendQuestion(text);
		setDraft('');
		// The keyboard would cover most of the answer, including an urgent one's call button.
		Keyboard.dismiss();
	}

	return (
		<Screen
			title={t('care.assistant.title')}
			isScrollable={false}
			actions={hasMessages && <AssistantMenu />}
			footer={
				<>
					<OfflineNotice />
					<MessageComposer
						draft={draft}
						onDraftChange={setDraft}
						onSend={sendDraft}
						maxLength={MAX_QUESTION_LENGTH}
						isSendDisabled={isSendDisabled}
					/>
				</>
			}
		>
			{hasMessages ? (
				<Conversation messages={messages} request={request} isSendDisabled={isSendDisabled} />
			) : (
				<AssistantIntro isSendDisabled={isSendDisabled} onSend={request.sendQuestion} />
			)}
		</Screen>
	);
}
