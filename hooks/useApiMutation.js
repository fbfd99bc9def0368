import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/context/RuntimeProvider';

/** @typedef {(client: import('@/api/client').ApiClient, variables: any) => Promise<unknown>} SendRequest */

/**
 * Refetches the queries under `queryKey` afterward, also after a refusal, whose usual cause is
 * stale data.
 *
 * @param {unknown[]} queryKey
 * @param {SendRequest} sendRequest
 * @param {import('@tanstack/react-query').UseMutationOptions} [options]
 * @returns {import('@tanstack/react-query').UseMutationResult}
 */
export function useApiMutation(queryKey, sendRequest, options) {
	const { client } = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (variables) => sendRequest(client, variables),
		async onSettled(data, error) {
			const refetch = queryClient.invalidateQueries({ queryKey });
			// An error does not wait for a refetch that may time out too.
			if (!error) await refetch;
		},
		...options,
	});
}
