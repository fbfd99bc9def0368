import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { addQuestion, requestAnswer } from '@/store/assistantActions';
import { selectAssistantMessages } from '@/store/assistantMessagesSlice';

const MUTATION_KEY = ['assistant', 'answer'];

/**
 * @returns {{
 *   sendQuestion: (text: string) => void,
 *   retryQuestion: () => void,
 *   isPending: boolean,
 *   error: Error | null,
 * }} `isPending` also covers a request that began before the screen was reopened.
 */
export function useAnswerRequest() {
	const dispatch = useDispatch();
	const isPending = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
	const { mutate, error, isSuccess } = useMutation({
		mutationKey: MUTATION_KEY,
		mutationFn: () => dispatch(requestAnswer()),
	});
	const lastMessage = useSelector(selectAssistantMessages).at(-1);

	useAnnouncement(isSuccess && lastMessage?.role === 'assistant' ? lastMessage.text : null);

	function sendQuestion(text) {
		dispatch(addQuestion(text));
		mutate();
	}

	return { sendQuestion, retryQuestion: () => mutate(), isPending, error };
}
