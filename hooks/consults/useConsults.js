import { focusManager, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';

import {
	fetchBilledConsults,
	fetchConsult,
	fetchConsultOffer,
	fetchConsults,
} from '@/api/consults';
import { useApi } from '@/context/RuntimeProvider';
import { findOpenConsult } from '@/lib/consult/findOpenConsult';
import { setConsultWaitingSince, updateConsultAlerts } from '@/store/consultAlertsSlice';
import { selectProfile } from '@/store/profileSlice';

import { useApiMutation } from '../useApiMutation';

/** @typedef {import('@/api/client').Schemas} Schemas */

export const CONSULTS_KEY = ['consults'];

// An event can be lost between server processes while the socket stays connected.
export const CATCH_UP_INTERVAL_MS = 15_000;

/**
 * @param {string} consultId
 * @returns {string[]} The key of a consult, and the prefix of its messages' key.
 */
export function getConsultKey(consultId) {
	return [...CONSULTS_KEY, 'details', consultId];
}

/**
 * @param {string} [state]
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ConsultOffer']>} It creates no account.
 */
export function useConsultOffer(state) {
	const { publicClient } = useApi();
	return useQuery({
		queryKey: [...CONSULTS_KEY, 'offer', state],
		queryFn: () => fetchConsultOffer(publicClient, state),
	});
}

/**
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ConsultSummary'][]>} Empty, with
 *   no request, while the user has no account.
 */
export function useConsults() {
	const { client } = useApi();
	const dispatch = useDispatch();
	const { userId } = useSelector(selectProfile);

	async function loadConsults() {
		const consults = await fetchConsults(client);
		const openConsult = findOpenConsult(consults);
		// The alerts of an active consult stay until the patient opens it.
		if (openConsult?.status === 'waiting') dispatch(updateConsultAlerts(openConsult));
		if (!openConsult) dispatch(setConsultWaitingSince(null));
		return consults;
	}

	return useQuery({
		queryKey: [...CONSULTS_KEY, 'list', userId],
		queryFn: userId === null ? () => [] : loadConsults,
		refetchInterval: ({ state }) => (findOpenConsult(state.data) ? CATCH_UP_INTERVAL_MS : false),
	});
}

/**
 * @param {string} consultId
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Consult']>}
 */
export function useConsult(consultId) {
	const { client } = useApi();
	const dispatch = useDispatch();

	async function loadConsult() {
		const consult = await fetchConsult(client, consultId);
		// A patient whose phone is locked has not seen the doctor join, and still needs the alerts.
		if (consult.status === 'waiting' || focusManager.isFocused()) {
			dispatch(updateConsultAlerts(consult));
		}
		return consult;
	}

	const query = useQuery({
		queryKey: getConsultKey(consultId),
		queryFn: loadConsult,
		refetchInterval: CATCH_UP_INTERVAL_MS,
	});
	// A doctor who has lost the consult must not keep reading the cached one.
	return query.error?.code === 'not_found' ? { ...query, data: undefined } : query;
}

/**
 * @param {import('../useApiMutation').SendRequest} sendRequest
 * @param {import('@tanstack/react-query').UseMutationOptions} [options]
 * @returns {import('@tanstack/react-query').UseMutationResult}
 */
export function useConsultMutation(sendRequest, options) {
	return useApiMutation(CONSULTS_KEY, sendRequest, options);
}

/**
 * @param {string | null} reference A reference or its first characters.
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['BilledConsult'][]>}
 */
export function useBilledConsults(reference) {
	const { client } = useApi();
	return useInfiniteQuery({
		queryKey: [...CONSULTS_KEY, 'billed', reference],
		queryFn: ({ pageParam: cursor }) => fetchBilledConsults(client, { cursor, reference }),
		initialPageParam: null,
		getNextPageParam: (page) => page.nextCursor,
		select: ({ pages }) => pages.flatMap((page) => page.consults),
	});
}
