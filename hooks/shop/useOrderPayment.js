import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { placeOrder } from '@/api/orders';
import { useCheckout } from '@/hooks/useCheckout';
import { finishCheckout, selectCart, startCheckout, updateCartItems } from '@/store/cartSlice';

import { useOrder } from './useOrders';
import { useShopMutation } from './useShopMutation';

/**
 * @typedef {import('@tanstack/react-query').UseMutationResult<
 *   { orderId: string, status: import('@/hooks/useCheckout').Payment['status'] }>} PaymentMutation
 */

function useOrderCheckout() {
	const dispatch = useDispatch();
	const runCheckout = useCheckout();

	return async function payOrder(client, request) {
		const { order, payment } = await placeOrder(client, request);
		const status = order.paidAt ? 'approved' : await runCheckout(payment);
		if (status === 'approved') dispatch(finishCheckout(order.id));
		return { orderId: order.id, status };
	};
}

/** @returns {PaymentMutation} Takes an unpaid order. */
export function usePayOrder() {
	return useShopMutation(useOrderCheckout());
}

/** @returns {PaymentMutation} Takes the cart, with the address to ship to. */
export function usePayCart() {
	const dispatch = useDispatch();
	const payOrder = useOrderCheckout();

	async function submitOrder(client, order) {
		dispatch(startCheckout({ orderId: order.id, address: order.address }));
		try {
			return await payOrder(client, order);
		} catch (error) {
			if (error.code === 'cart_changed') dispatch(updateCartItems(error.details.changes));
			throw error;
		}
	}

	return useShopMutation(async (client, { orderId, items, address }) => {
		try {
			return await submitOrder(client, { id: orderId ?? createUuid(), items, address });
		} catch (error) {
			if (error.code !== 'invalid_status') throw error;
			// The cart's earlier order has expired or was cancelled.
			return submitOrder(client, { id: createUuid(), items, address });
		}
	});
}

/** Empties a cart whose payment the server settled without the app, which may have been closed. */
export function useClearPaidCart() {
	const dispatch = useDispatch();
	const isFocused = useIsFocused();
	const { orderId } = useSelector(selectCart);
	const { data: order } = useOrder(isFocused ? orderId : null);

	useEffect(() => {
		if (order?.paidAt) dispatch(finishCheckout(order.id));
	}, [dispatch, order]);
}
