/** @typedef {import('@/api/client').Schemas['Product']} Product */
/** @typedef {import('@/api/client').Schemas['Order']} Order */
/** @typedef {import('@/api/client').Schemas['ShippingAddress']} Address */
/** @typedef {import('@/api/client').Schemas['OrderItem']} CartItem */
/** @typedef {Pick<CartItem, 'productId' | 'qty' | 'priceCents'>} CartChange What can be ordered now. */

export const PRODUCT_CATEGORIES = [
	'cup',
	'disc',
	'pad',
	'tampon',
	'pregnancy_test',
	'ovulation_test',
	'uti_kit',
];

export const CANCELLABLE_ORDER_STATUSES = ['pending', 'paid'];
export const LOW_STOCK_THRESHOLD = 5;

// The API enforces the same limits, in server/openapi/orders.yaml and products.yaml.
export const MAX_ITEM_QTY = 5;
export const MAX_CART_ITEM_COUNT = 30;
export const MAX_RESTOCK_QTY = 100_000;
export const PRICE_CENTS_RANGE = { min: 50, max: 100_000 };
