import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { erasePhone } from '@/store/deletionActions';

/**
 * @param {import('@tanstack/react-query').UseMutationOptions} [options]
 * @returns {import('@tanstack/react-query').UseMutationResult} Runs `erasePhone` with the given
 *   scope, and clears the cached server data.
 */
export function useErasePhone(options) {
	const dispatch = useDispatch();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (scope) => dispatch(erasePhone(scope)).finally(() => queryClient.clear()),
		...options,
	});
}
