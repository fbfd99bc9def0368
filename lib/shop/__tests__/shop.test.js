import { CUP, PADS, PAID_ORDER } from '@/test/shop';

import { findCartLimit, getTotalCents } from '../cart';
import { buildOrderTimeline } from '../orderTimeline';
import { searchProducts } from '../searchProducts';

describe('getTotalCents', () => {
	it('sums each price times its quantity', () => {
		expect(
			getTotalCents([
				{ qty: 2, priceCents: 2400 },
				{ qty: 3, priceCents: 799 },
			]),
		).toBe(7197);
	});
});

describe('findCartLimit', () => {
	it.each([
		{ qty: 4, stock: 10, expected: null },
		{ qty: 5, stock: 10, expected: 'qty' },
		{ qty: 2, stock: 2, expected: 'stock' },
	])('returns $expected with $qty in the cart and $stock in stock', ({ qty, stock, expected }) => {
		expect(findCartLimit([{ productId: CUP.id, qty }], { ...CUP, stock })).toBe(expected);
	});

	it('refuses a 31st product', () => {
		const items = Array.from({ length: 30 }, (_, index) => ({ productId: String(index), qty: 1 }));

		expect(findCartLimit(items, CUP)).toBe('itemCount');
	});
});

describe('searchProducts', () => {
	const getCategoryLabel = (category) => ({ cup: 'Cups', pad: 'Pads' })[category];

	it.each([
		['', null, [CUP, PADS]],
		['', 'pad', [PADS]],
		[' CUPS ', null, [CUP]],
		['cotton da', null, [PADS]],
		['scented', null, []],
		['cup', 'pad', []],
	])('filters by the text %j and the category %s', (searchText, category, expected) => {
		expect(searchProducts([PADS, CUP], { searchText, category, getCategoryLabel })).toEqual(
			expected,
		);
	});
});

describe('buildOrderTimeline', () => {
	it('includes the future steps of an open order', () => {
		expect(buildOrderTimeline(PAID_ORDER).slice(2)).toEqual([
			{ name: 'shipped', reachedAt: null },
			{ name: 'delivered', reachedAt: null },
		]);
	});

	it('ends at a cancellation', () => {
		const order = { ...PAID_ORDER, status: 'cancelled', cancelledAt: '2026-06-14T18:00:00.000Z' };

		expect(buildOrderTimeline(order).map((step) => step.name)).toEqual([
			'placed',
			'paid',
			'cancelled',
		]);
	});
});
