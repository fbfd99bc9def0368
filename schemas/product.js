import { z } from 'zod';

import { MAX_RESTOCK_QTY, PRICE_CENTS_RANGE, PRODUCT_CATEGORIES } from '@/constants/shop';
import { formatPrice } from '@/lib/formatPrice';
import { parseDecimal } from '@/lib/numbers';
import { i18n } from '@/locales/i18n';

import { createIntegerSchema, createTextSchema } from './fields';

const priceMessage = i18n.t('admin.product.errors.price', {
	min: formatPrice(PRICE_CENTS_RANGE.min),
	max: formatPrice(PRICE_CENTS_RANGE.max),
});

/** Parses typed dollars into cents. */
const priceSchema = z
	.string()
	.trim()
	.regex(/^\d*([.,]\d{0,2})?$/, priceMessage)
	.transform((text) => Math.round(parseDecimal(text) * 100))
	.pipe(
		z
			.int(priceMessage)
			.min(PRICE_CENTS_RANGE.min, priceMessage)
			.max(PRICE_CENTS_RANGE.max, priceMessage),
	);

function createQtySchema(range) {
	// `parseDecimal` would read "1,000" as 1.
	return z
		.string()
		.trim()
		.transform((text) => (/^\d+$/.test(text) ? Number(text) : NaN))
		.pipe(createIntegerSchema(range));
}

export const productSchema = z.object({
	name: createTextSchema(80).min(1, i18n.t('admin.product.errors.name')),
	category: z.enum(PRODUCT_CATEGORIES, i18n.t('admin.product.errors.category')),
	description: createTextSchema(1000).min(1, i18n.t('admin.product.errors.description')),
	priceCents: priceSchema,
});

export const newProductSchema = productSchema.extend({
	stock: createQtySchema({ min: 0, max: MAX_RESTOCK_QTY }),
});

/**
 * @param {number} stock
 * @returns {z.ZodType<{ qty: number }>} `qty` is negative for a removal.
 */
export function createRestockSchema(stock) {
	return z
		.object({
			direction: z.enum(['add', 'remove']),
			qty: createQtySchema({ min: 1, max: MAX_RESTOCK_QTY }),
		})
		.transform(({ direction, qty }) => ({ qty: direction === 'add' ? qty : -qty }))
		.pipe(z.object({ qty: z.int().min(-stock, i18n.t('admin.restock.removalError', { stock })) }));
}
