import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
	cancelOrder,
	changeOrderStatus,
	fetchAdminOrder,
	fetchAdminOrders,
	fetchOrder,
	fetchOrders,
	refundOrder,
} from '@/api/orders';
import { useApi } from '@/context/RuntimeProvider';

import { SHOP_KEY, useShopMutation } from './useShopMutation';

/** @typedef {import('@/constants/shop').Order} Order */
/** @typedef {import('@tanstack/react-query').UseInfiniteQueryResult<Order[]>} OrdersQuery */
/** @typedef {import('@tanstack/react-query').UseMutationResult<Order>} OrderMutation */

const PAGING_OPTIONS = {
	initialPageParam: null,
	getNextPageParam: (page) => page.nextCursor,
	select: ({ pages }) => pages.flatMap((page) => page.orders),
};

/** @returns {OrdersQuery} */
export function useOrders() {
	const { client } = useApi();
	return useInfiniteQuery({
		queryKey: [SHOP_KEY, 'orders'],
		queryFn: ({ pageParam }) => fetchOrders(client, { cursor: pageParam }),
		...PAGING_OPTIONS,
	});
}

/**
 * @param {string | null} orderId Null disables the query.
 * @returns {import('@tanstack/react-query').UseQueryResult<Order>}
 */
export function useOrder(orderId) {
	const { client } = useApi();
	return useQuery({
		queryKey: [SHOP_KEY, 'order', orderId],
		queryFn: () => fetchOrder(client, orderId),
		enabled: orderId !== null,
	});
}

/** @returns {OrderMutation} */
export function useCancelOrder() {
	return useShopMutation(cancelOrder);
}

/**
 * @param {{ status?: Order['status'], number?: number }} filter
 * @returns {OrdersQuery}
 */
export function useAdminOrders(filter) {
	const { client } = useApi();
	return useInfiniteQuery({
		queryKey: [SHOP_KEY, 'adminOrders', filter],
		queryFn: ({ pageParam }) => fetchAdminOrders(client, { ...filter, cursor: pageParam }),
		...PAGING_OPTIONS,
	});
}

/**
 * @param {string} orderId
 * @returns {import('@tanstack/react-query').UseQueryResult<Order>}
 */
export function useAdminOrder(orderId) {
	const { client } = useApi();
	return useQuery({
		queryKey: [SHOP_KEY, 'adminOrder', orderId],
		queryFn: () => fetchAdminOrder(client, orderId),
	});
}

/** @returns {OrderMutation} */
export function useChangeOrderStatus() {
	return useShopMutation(changeOrderStatus);
}

/** @returns {OrderMutation} */
export function useRefundOrder() {
	return useShopMutation(refundOrder);
}
