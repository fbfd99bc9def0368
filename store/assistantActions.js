import { v7 as createUuid } from 'uuid';

import { askAssistant } from '@/api/assistant';
import { MAX_MESSAGE_COUNT } from '@/constants/assistant';
import { listPreviousTexts } from '@/lib/assistant/previousTexts';
import { toDateString } from '@/lib/dates';

import { putAssistantMessages, selectAssistantMessages } from './assistantMessagesSlice';
import { createTombstone, stampRecord } from './records';
import { selectEnabledSummary } from './selectors/assistantSummary';

/** @typedef {import('./createStore').Thunk} Thunk */

function createTombstones(messages) {
	return messages.map(({ id }) => createTombstone({ id }));
}

function addMessage(fields) {
	return (dispatch, getState) => {
		const message = stampRecord({
			id: createUuid(),
			createdAt: new Date().toISOString(),
			...fields,
		});
		const messages = [...selectAssistantMessages(getState()), message];
		const excessMessages = messages.slice(0, -MAX_MESSAGE_COUNT);
		dispatch(putAssistantMessages([...createTombstones(excessMessages), message]));
	};
}

/**
 * @param {string} text
 * @returns {Thunk} Also deletes the oldest messages beyond `MAX_MESSAGE_COUNT`.
 */
export function addQuestion(text) {
	return addMessage({ role: 'user', text, details: null });
}

/** @returns {Thunk} Asks the server about the user's latest message, and stores the answer. */
export function requestAnswer() {
	return async (dispatch, getState, { api }) => {
		const messages = selectAssistantMessages(getState());
		const question = messages.findLast((message) => message.role === 'user');
		const { text, level, contacts, warningSigns, suggestions, source } = await askAssistant(
			api.client,
			{
				text: question.text,
				previousTexts: listPreviousTexts(messages, question),
				cycleSummary: selectEnabledSummary(getState(), toDateString(new Date())),
			},
		);

		// The history may have been cleared during the request.
		if (!selectAssistantMessages(getState()).some(({ id }) => id === question.id)) return;
		const details = {
			level,
			contacts,
			warningSigns,
			suggestions,
			sourceName: source?.name ?? null,
		};
		dispatch(addMessage({ role: 'assistant', text, details }));
	};
}

/** @returns {Thunk} */
export function clearAssistantHistory() {
	return (dispatch, getState) => {
		const messages = selectAssistantMessages(getState());
		dispatch(putAssistantMessages(createTombstones(messages)));
	};
}
