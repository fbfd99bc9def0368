export const CUP = {
	id: '00000000-0000-4000-8000-000000000001',
	name: 'Menstrual cup',
	description: 'Reusable silicone.',
	category: 'cup',
	priceCents: 2400,
	stock: 10,
	active: true,
};
export const PADS = {
	id: '00000000-0000-4000-8000-000000000002',
	name: 'Day pads',
	description: 'Unscented cotton.',
	category: 'pad',
	priceCents: 799,
	stock: 10,
	active: true,
};
export const ADDRESS = {
	name: 'Sam Rivera',
	line1: '12 Elm St',
	line2: '',
	city: 'Columbus',
	state: 'OH',
	zip: '43004',
};

export const PAID_ORDER = {
	id: '00000000-0000-4000-8000-0000000000a1',
	number: 1001,
	status: 'paid',
	items: [{ productId: CUP.id, name: CUP.name, category: 'cup', qty: 1, priceCents: 2400 }],
	address: ADDRESS,
	totalCents: 2400,
	paymentId: '00000000-0000-4000-8000-0000000000b1',
	isRefunded: false,
	trackingNumber: null,
	cancelReason: null,
	createdAt: '2026-06-14T17:00:00.000Z',
	paidAt: '2026-06-14T17:01:00.000Z',
	shippedAt: null,
	deliveredAt: null,
	cancelledAt: null,
};

export const UNPAID_ORDER = { ...PAID_ORDER, status: 'pending', paidAt: null };

export const SHIPPED_ORDER = {
	...PAID_ORDER,
	status: 'shipped',
	shippedAt: '2026-06-15T16:00:00.000Z',
	trackingNumber: '940010000001',
};
