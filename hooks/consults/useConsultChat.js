import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { fetchMessages } from '@/api/consults';
import { sendChatMessage } from '@/api/socket';
import { useApi } from '@/context/RuntimeProvider';
import { getContiguousSequence, mergeMessages } from '@/lib/consult/messages';

import { CATCH_UP_INTERVAL_MS, CONSULTS_KEY, getConsultKey } from './useConsults';
import { useSocket } from './useSocket';

/**
 * @typedef {object} ConsultChat
 * @property {import('@tanstack/react-query').UseQueryResult<object[]>} messagesQuery
 * @property {{ id: string, text: string, error?: Error }[]} unsentMessages
 * @property {boolean} isConnected
 * @property {(message: { id: string, text: string }) => void} sendMessage Also retries a message.
 * @property {string} draft It is kept while a released consult waits for its next doctor.
 * @property {(draft: string) => void} setDraft
 */

/**
 * Joins a consult's room, and keeps its messages and the consult queries up to date.
 *
 * @param {string} consultId
 * @returns {ConsultChat}
 */
export function useConsultChat(consultId) {
	const { client } = useApi();
	const queryClient = useQueryClient();
	const [draft, setDraft] = useState('');
	const [attemptsById, setAttemptsById] = useState({});
	const messagesKey = [...getConsultKey(consultId), 'messages'];
	const getCachedMessages = () => queryClient.getQueryData(messagesKey) ?? [];

	async function loadMissedMessages() {
		const after = getContiguousSequence(getCachedMessages());
		const missedMessages = await fetchMessages(client, consultId, after);
		return mergeMessages(getCachedMessages(), missedMessages);
	}

	function addMessage(message) {
		const messages = mergeMessages(getCachedMessages(), [message]);
		queryClient.setQueryData(messagesKey, messages);
		if (getContiguousSequence(messages) < message.sequence) {
			queryClient.invalidateQueries({ queryKey: messagesKey });
		}
	}

	function recordAttempt(attempt) {
		setAttemptsById((attempts) => ({ ...attempts, [attempt.id]: attempt }));
	}

	const refreshConsults = useCallback(
		() => queryClient.invalidateQueries({ queryKey: CONSULTS_KEY }),
		[queryClient],
	);
	const socket = useSocket({
		'message:new': addMessage,
		'consult:status': refreshConsults,
		'prescription:new': refreshConsults,
	});

	// Fetching after each join closes the gap between the last fetch and the first event.
	useEffect(() => {
		socket?.emit('consult:join', { consultId }, refreshConsults);
	}, [socket, consultId, refreshConsults]);

	const messagesQuery = useQuery({
		queryKey: messagesKey,
		queryFn: loadMissedMessages,
		refetchInterval: CATCH_UP_INTERVAL_MS,
	});
	const { mutate: sendMessage } = useMutation({
		mutationFn: ({ id, text }) => sendChatMessage(socket, { consultId, id, text }),
		onMutate: ({ id, text }) => recordAttempt({ id, text }),
		onError: (error, { id, text }) => recordAttempt({ id, text, error }),
		onSuccess: addMessage,
	});

	const storedIds = new Set(messagesQuery.data?.map(({ id }) => id));
	const unsentMessages = Object.values(attemptsById).filter(({ id }) => !storedIds.has(id));
	return {
		messagesQuery,
		unsentMessages,
		isConnected: socket !== null,
		sendMessage,
		draft,
		setDraft,
	};
}
