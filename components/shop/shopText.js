import { formatPrice } from '@/lib/formatPrice';
import { i18n } from '@/locales/i18n';

/**
 * @param {string} category
 * @returns {string}
 */
export function getCategoryLabel(category) {
	return i18n.t(`shop.categories.${category}`);
}

/**
 * @param {import('@/constants/shop').Address} address
 * @returns {string} The lines of a shipping label.
 */
export function formatAddress({ name, line1, line2, city, state, zip }) {
	return [name, line1, line2, `${city}, ${state} ${zip}`].filter(Boolean).join('\n');
}

/**
 * @param {import('@/constants/shop').CartItem[]} items The items before `changes`.
 * @param {import('@/constants/shop').CartChange[]} changes
 * @returns {string[]} One sentence for each difference.
 */
export function describeCartChanges(items, changes) {
	return changes.flatMap((change) => {
		const { name, qty, priceCents } = items.find((item) => item.productId === change.productId);
		if (change.qty === 0) return [i18n.t('shop.changes.unavailable', { name })];

		const sentences = [];
		if (change.qty < qty) sentences.push(i18n.t('shop.changes.qty', { name, qty: change.qty }));
		if (change.priceCents !== priceCents) {
			const prices = {
				oldPrice: formatPrice(priceCents),
				newPrice: formatPrice(change.priceCents),
			};
			sentences.push(i18n.t('shop.changes.price', { name, ...prices }));
		}
		return sentences;
	});
}
