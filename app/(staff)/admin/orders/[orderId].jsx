import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import OnlineButton from '@/components/network/OnlineButton';
import OrderActionButton from '@/components/shop/OrderActionButton';
import OrderDetails from '@/components/shop/OrderDetails';
import OrderScreenFrame from '@/components/shop/OrderScreenFrame';
import Notice from '@/components/ui/notice';
import { CANCELLABLE_ORDER_STATUSES } from '@/constants/shop';
import { useAdminOrder, useChangeOrderStatus, useRefundOrder } from '@/hooks/shop/useOrders';

function OrderActions({ order }) {
	const { t } = useTranslation();
	const router = useRouter();
	const changeStatus = useChangeOrderStatus();
	const refundOrder = useRefundOrder();
	const { id: orderId, status } = order;

	return (
		<>
			{status === 'paid' && (
				<OnlineButton
					label={t('admin.shipment.title')}
					onPress={() => router.push({ pathname: '/admin/shipment', params: { orderId } })}
				/>
			)}
			{status === 'shipped' && (
				<OrderActionButton
					order={order}
					keyPrefix="admin.deliver"
					mutation={changeStatus}
					variables={{ orderId, status: 'delivered' }}
				/>
			)}
			{CANCELLABLE_ORDER_STATUSES.includes(status) && (
				<OrderActionButton
					order={order}
					keyPrefix="admin.cancel"
					mutation={changeStatus}
					variables={{ orderId, status: 'cancelled' }}
					isDestructive
				/>
			)}
			{order.shippedAt !== null && !order.isRefunded && (
				<OrderActionButton
					order={order}
					keyPrefix="admin.refund"
					mutation={refundOrder}
					variables={orderId}
					isDestructive
				/>
			)}
		</>
	);
}

export default function AdminOrderScreen() {
	const { t } = useTranslation();
	const { orderId } = useLocalSearchParams();
	const query = useAdminOrder(orderId);

	return (
		<OrderScreenFrame query={query} footer={query.data && <OrderActions order={query.data} />}>
			{(order) => (
				<>
					{order.status === 'cancelled' && (
						<Notice message={t(`admin.cancelReasons.${order.cancelReason}`)} />
					)}
					<OrderDetails order={order} />
				</>
			)}
		</OrderScreenFrame>
	);
}
