import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { addQuestion, requestAnswer } from '@/store/assistantActions';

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
	const { mutate, error } = useMutation({
		mutationKey: MUTATION_KEY,
		mutationFn: () => dispatch(requestAnswer()),
	});

	function sendQuestion(text) {
		dispatch(addQuestion(text));
		mutate();
	}

	return { sendQuestion, retryQuestion: () => mutate(), isPending, error };
}
