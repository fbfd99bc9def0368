import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { showToast } from '@/components/ui/toast';
import { MAX_ITEM_QTY } from '@/constants/shop';
import { findCartLimit, getCartQty } from '@/lib/shop/cart';
import { addToCart, selectCart } from '@/store/cartSlice';

/**
 * @param {import('@/constants/shop').Product} product
 * @returns {{ cartQty: number, addUnit: () => void }} At a limit, `addUnit` shows the reason instead.
 */
export function useAddToCart(product) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { items } = useSelector(selectCart);

	function addUnit() {
		const limit = findCartLimit(items, product);
		if (limit) {
			showToast(t(`shop.limits.${limit}`, { maxQty: MAX_ITEM_QTY }), 'error');
			return;
		}
		dispatch(addToCart(product));
		AccessibilityInfo.announceForAccessibility(t('shop.added'));
	}

	return { cartQty: getCartQty(items, product.id), addUnit };
}
