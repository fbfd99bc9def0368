import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/context/RuntimeProvider';

/** The first element of every product and order query key. */
export const SHOP_KEY = 'shop';

/**
 * Refetches products and orders afterward, also after a failure, whose usual cause is stale data.
 *
 * @param {(client: import('@/api/client').ApiClient, variables: any) => Promise<unknown>} sendRequest
 * @returns {import('@tanstack/react-query').UseMutationResult}
 */
export function useShopMutation(sendRequest) {
	const { client } = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (variables) => sendRequest(client, variables),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: [SHOP_KEY] }),
		onError() {
			// Not returned, so that the error does not wait for a refetch that may time out.
			queryClient.invalidateQueries({ queryKey: [SHOP_KEY] });
		},
	});
}
