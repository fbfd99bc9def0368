import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectProfile } from '@/store/profileSlice';

/** Clears cached server data after a 401, so that the next account never sees it. */
export function useClearExpiredSessionCache() {
	const queryClient = useQueryClient();
	const { isSessionExpired } = useSelector(selectProfile);

	useEffect(() => {
		if (isSessionExpired) queryClient.clear();
	}, [isSessionExpired, queryClient]);
}
