import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';

import { selectProfile } from '@/store/profileSlice';
import {
	createShare,
	editShare,
	refreshShares,
	renewInvite,
	revokeShare,
} from '@/store/shareActions';

/** @typedef {import('@tanstack/react-query').UseMutationResult} Mutation */

const OWNED_SHARES_KEY = ['ownedShares'];

/**
 * Keeps the store's list of shares current. A user without an account has none, and sends nothing.
 *
 * @param {{ isEnabled?: boolean, refetchInterval?: number }} [options]
 * @returns {import('@tanstack/react-query').UseQueryResult}
 */
export function useOwnedSharesRefresh({ isEnabled = true, refetchInterval } = {}) {
	const dispatch = useDispatch();
	const { isOnboarded, userId } = useSelector(selectProfile);
	return useQuery({
		queryKey: [...OWNED_SHARES_KEY, userId],
		queryFn: () => dispatch(refreshShares()),
		enabled: isEnabled && isOnboarded && userId !== null,
		refetchInterval,
	});
}

function useShareMutation(createThunk) {
	const dispatch = useDispatch();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (input) => dispatch(createThunk(input)),
		onError() {
			// A refusal or a lost response means that the phone's copy can be out of date.
			queryClient.invalidateQueries({ queryKey: OWNED_SHARES_KEY });
		},
	});
}

/** @returns {Mutation} Edits a share, or creates it if it has no `id`. */
export function useSaveShare() {
	return useShareMutation((share) => (share.id ? editShare(share) : createShare(share)));
}

/** @returns {Mutation} Takes a pending share. */
export function useRenewInvite() {
	return useShareMutation(renewInvite);
}

/** @returns {Mutation} Takes a share's `id`. */
export function useRevokeShare() {
	return useShareMutation(revokeShare);
}
