import { useSelector } from 'react-redux';

import { selectMethodSummaries } from '@/store/selectors/birthControl';

import { useNow } from '../useNow';

/** @returns {ReturnType<typeof selectMethodSummaries>} One per active method, updated each minute. */
export function useMethodSummaries() {
	const now = useNow();
	return useSelector((state) => selectMethodSummaries(state, now));
}
