import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import SupportContact from '@/components/account/SupportContact';
import OnlineButton from '@/components/network/OnlineButton';
import OrderActionButton from '@/components/shop/OrderActionButton';
import OrderDetails from '@/components/shop/OrderDetails';
import OrderScreenFrame from '@/components/shop/OrderScreenFrame';
import OrderStatusNotice from '@/components/shop/OrderStatusNotice';
import PaymentNotice from '@/components/shop/PaymentNotice';
import { CANCELLABLE_ORDER_STATUSES } from '@/constants/shop';
import { usePayOrder } from '@/hooks/shop/useOrderPayment';
import { useCancelOrder, useOrder } from '@/hooks/shop/useOrders';
import { formatPrice } from '@/lib/formatPrice';

function PaymentFooter({ order }) {
	const { t } = useTranslation();
	const payOrder = usePayOrder();
	return (
		<>
			<PaymentNotice mutation={payOrder} />
			<OnlineButton
				icon="lock-closed"
				label={t('shop.checkout.pay', { price: formatPrice(order.totalCents) })}
				isLoading={payOrder.isPending}
				onPress={() => payOrder.mutate(order)}
			/>
		</>
	);
}

export default function OrderScreen() {
	const { orderId } = useLocalSearchParams();
	const query = useOrder(orderId);
	const cancelOrder = useCancelOrder();

	return (
		<OrderScreenFrame
			query={query}
			footer={query.data?.status === 'pending' && <PaymentFooter order={query.data} />}
		>
			{(order) => (
				<>
					<OrderStatusNotice order={order} />
					<OrderDetails order={order} />
					<SupportContact />
					{CANCELLABLE_ORDER_STATUSES.includes(order.status) && (
						<OrderActionButton
							order={order}
							keyPrefix="shop.cancel"
							mutation={cancelOrder}
							variables={order.id}
							isDestructive
						/>
					)}
				</>
			)}
		</OrderScreenFrame>
	);
}
