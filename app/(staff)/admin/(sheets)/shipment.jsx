import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import EditorSheet from '@/components/forms/EditorSheet';
import TextField from '@/components/forms/TextField';
import Card from '@/components/ui/card';
import { useChangeOrderStatus } from '@/hooks/shop/useOrders';
import { shipmentSchema } from '@/schemas/shipment';

export default function ShipmentSheet() {
	const { t } = useTranslation();
	const { orderId } = useLocalSearchParams();
	const changeStatus = useChangeOrderStatus();
	const form = useForm({
		resolver: zodResolver(shipmentSchema),
		defaultValues: { trackingNumber: '' },
	});

	return (
		<EditorSheet
			title={t('admin.shipment.title')}
			feature="shop"
			form={form}
			onSave={({ trackingNumber }) =>
				changeStatus.mutateAsync({ orderId, status: 'shipped', trackingNumber })
			}
		>
			<Card>
				<TextField
					name="trackingNumber"
					label={t('shop.tracking.title')}
					hint={t('admin.shipment.hint')}
					autoCapitalize="characters"
					autoCorrect={false}
					autoFocus
				/>
			</Card>
		</EditorSheet>
	);
}
