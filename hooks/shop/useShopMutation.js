import { useApiMutation } from '../useApiMutation';

/** The first element of every product and order query key. */
export const SHOP_KEY = 'shop';

/**
 * @param {import('../useApiMutation').SendRequest} sendRequest
 * @returns {import('@tanstack/react-query').UseMutationResult}
 */
export function useShopMutation(sendRequest) {
	return useApiMutation([SHOP_KEY], sendRequest);
}
