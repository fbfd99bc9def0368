import { differenceInMinutes } from 'date-fns';

import { MAX_PREVIOUS_TEXT_COUNT } from '@/constants/assistant';

// Yesterday's tampon question must not combine with today's fever.
const MAX_AGE_MINUTES = 60;

/** @typedef {import('@/store/assistantMessagesSlice').AssistantMessage} AssistantMessage */

/**
 * @param {AssistantMessage[]} messages Oldest first.
 * @param {AssistantMessage} question
 * @returns {string[]} What the user wrote shortly before `question`, oldest first.
 */
export function listPreviousTexts(messages, question) {
	return messages
		.filter(({ id, role }) => role === 'user' && id !== question.id)
		.slice(-MAX_PREVIOUS_TEXT_COUNT)
		.filter(({ createdAt }) => differenceInMinutes(question.createdAt, createdAt) < MAX_AGE_MINUTES)
		.map((message) => message.text);
}
