import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import { selectProfile } from '@/store/profileSlice';
import { selectNextUnsentShare } from '@/store/selectors/shares';
import { sendShareChanges } from '@/store/shareActions';

import { useOwnedSharesRefresh } from './useOwnedShares';

const SEND_DELAY_MS = 1000;
const RETRY_DELAY_MS = 30_000;

/** Sends changed calendars and unconfirmed revocations, and retries until the server has them. */
export function useSharePublisher() {
	const dispatch = useDispatch();
	const today = useToday();
	const isOnline = useIsOnline();
	const { storageMode } = useSelector(selectProfile);
	const hasChanges = useSelector((state) => selectNextUnsentShare(state, today) !== undefined);
	const {
		mutate: sendChanges,
		isPending,
		isError,
		submittedAt,
	} = useMutation({
		mutationFn: () => dispatch(sendShareChanges()),
	});
	const shouldSend = hasChanges && isOnline && !isPending;

	// Every phone of a Remote account publishes, so each must learn of the others' shares.
	useOwnedSharesRefresh({ isEnabled: storageMode === 'remote' });

	// `submittedAt` restarts the timer after an attempt that ended before it rendered as pending.
	useEffect(() => {
		if (!shouldSend) return undefined;
		const timeoutId = setTimeout(sendChanges, isError ? RETRY_DELAY_MS : SEND_DELAY_MS);
		return () => clearTimeout(timeoutId);
	}, [shouldSend, isError, submittedAt, sendChanges]);

	// Timers stop once the app leaves the foreground.
	useAppStateChange(() => {
		if (shouldSend) sendChanges();
	});
}
