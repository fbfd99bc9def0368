/**
 * @param {import('@/constants/shop').Order} order
 * @returns {{ name: string, reachedAt: string | null }[]} `reachedAt` is null for a future step.
 */
export function buildOrderTimeline(order) {
	const steps = [
		{ name: 'placed', reachedAt: order.createdAt },
		{ name: 'paid', reachedAt: order.paidAt },
		{ name: 'shipped', reachedAt: order.shippedAt },
		{ name: 'delivered', reachedAt: order.deliveredAt },
	];
	if (order.status !== 'cancelled') return steps;
	return [
		...steps.filter((step) => step.reachedAt),
		{ name: 'cancelled', reachedAt: order.cancelledAt },
	];
}
