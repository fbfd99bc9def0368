const priceFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/**
 * @param {number} cents
 * @returns {string} For example "$15.00".
 */
export function formatPrice(cents) {
	return priceFormat.format(cents / 100);
}
