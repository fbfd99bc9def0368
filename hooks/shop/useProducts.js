import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
	createProduct,
	fetchAdminProducts,
	fetchProduct,
	fetchProducts,
	restockProduct,
	updateProduct,
} from '@/api/products';
import { useApi } from '@/context/RuntimeProvider';

import { SHOP_KEY, useShopMutation } from './useShopMutation';

/** @typedef {import('@/constants/shop').Product} Product */
/** @typedef {import('@tanstack/react-query').UseMutationResult<Product>} ProductMutation */

const PRODUCTS_KEY = [SHOP_KEY, 'products'];

/** @returns {import('@tanstack/react-query').UseQueryResult<Product[]>} Fetched without an account. */
export function useProducts() {
	const { publicClient } = useApi();
	return useQuery({ queryKey: PRODUCTS_KEY, queryFn: () => fetchProducts(publicClient) });
}

/**
 * @param {string} productId
 * @returns {import('@tanstack/react-query').UseQueryResult<Product>} Fetched without an account.
 */
export function useProduct(productId) {
	const { publicClient } = useApi();
	const queryClient = useQueryClient();
	return useQuery({
		queryKey: [...PRODUCTS_KEY, productId],
		queryFn: () => fetchProduct(publicClient, productId),
		placeholderData: () =>
			queryClient.getQueryData(PRODUCTS_KEY)?.find(({ id }) => id === productId),
	});
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Product[]>} */
export function useAdminProducts() {
	const { client } = useApi();
	return useQuery({
		queryKey: [SHOP_KEY, 'adminProducts'],
		queryFn: () => fetchAdminProducts(client),
	});
}

/** @returns {ProductMutation} */
export function useCreateProduct() {
	return useShopMutation(createProduct);
}

/** @returns {ProductMutation} */
export function useUpdateProduct() {
	return useShopMutation(updateProduct);
}

/** @returns {ProductMutation} */
export function useRestockProduct() {
	return useShopMutation(restockProduct);
}
