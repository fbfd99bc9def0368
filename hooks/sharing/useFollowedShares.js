import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';

import {
	acceptInvite,
	fetchFollowedShares,
	fetchShareView,
	unfollowShare,
} from '@/api/followedShares';
import { SHARE_POLL_INTERVAL_MS } from '@/constants/sharing';
import { useApi } from '@/context/RuntimeProvider';
import { selectProfile, updateProfile } from '@/store/profileSlice';

/** @typedef {import('@/api/client').Schemas} Schemas */

const FOLLOWED_SHARES_KEY = ['followedShares'];

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['FollowedShare'][]>} */
export function useFollowedShares() {
	const { client } = useApi();
	const { userId } = useSelector(selectProfile);
	return useQuery({
		queryKey: [...FOLLOWED_SHARES_KEY, userId],
		// A request would create an account.
		queryFn: () => (userId === null ? [] : fetchFollowedShares(client)),
		refetchInterval: SHARE_POLL_INTERVAL_MS,
		// Subscribing again refetches the list when the user returns to it.
		subscribed: useIsFocused(),
	});
}

/**
 * @param {string} shareId
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ShareView'] | null>} The data
 *   is null once access has ended. It is never stored, and leaves memory when its screen closes.
 */
export function useShareView(shareId) {
	const { client } = useApi();
	const { userId } = useSelector(selectProfile);
	return useQuery({
		queryKey: [...FOLLOWED_SHARES_KEY, userId, shareId],
		queryFn: () => (userId === null ? null : fetchShareView(client, shareId)),
		refetchInterval: SHARE_POLL_INTERVAL_MS,
		gcTime: 0,
	});
}

/** @returns {import('@tanstack/react-query').UseMutationResult<Schemas['FollowedShare']>} */
export function useAcceptInvite() {
	const { client } = useApi();
	const dispatch = useDispatch();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (acceptance) => acceptInvite(client, acceptance),
		onSuccess() {
			dispatch(updateProfile({ isViewer: true }));
			queryClient.invalidateQueries({ queryKey: FOLLOWED_SHARES_KEY });
		},
	});
}

/** @returns {import('@tanstack/react-query').UseMutationResult} Takes a share's `id`. */
export function useUnfollowShare() {
	const { client } = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (shareId) => unfollowShare(client, shareId),
		onSettled() {
			queryClient.invalidateQueries({ queryKey: FOLLOWED_SHARES_KEY });
		},
	});
}
