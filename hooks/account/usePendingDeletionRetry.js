import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { sendPendingDeletions } from '@/store/deletionActions';
import { selectProfile } from '@/store/profileSlice';

import { useIsOnline } from '../useIsOnline';

const RETRY_INTERVAL_MS = 30_000;

/** Sends what a delete-all or a sign-out left for the server, until the server confirms it. */
export function usePendingDeletionRetry() {
	const dispatch = useDispatch();
	const isOnline = useIsOnline();
	const { pendingDeletionScope } = useSelector(selectProfile);
	// `DeletionNotice` stays visible after a failure.
	const { mutate: sendDeletions } = useMutation({
		mutationFn: () => dispatch(sendPendingDeletions()),
	});

	useEffect(() => {
		sendDeletions();
		if (pendingDeletionScope === null) return;
		const intervalId = setInterval(sendDeletions, RETRY_INTERVAL_MS);
		return () => clearInterval(intervalId);
	}, [sendDeletions, pendingDeletionScope, isOnline]);
}
