import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '@/components/ui/text';
import { formatPrice } from '@/lib/formatPrice';

function AmountRow({ label, amount, variant }) {
	return (
		<View accessible className="flex-row justify-between gap-3">
			<Text variant={variant}>{label}</Text>
			<Text variant={variant}>{amount}</Text>
		</View>
	);
}

/** @param {{ totalCents: number }} props */
export default function Totals({ totalCents }) {
	const { t } = useTranslation();
	return (
		<View className="gap-1.5">
			<AmountRow
				variant="secondary"
				label={t('shop.totals.subtotal')}
				amount={formatPrice(totalCents)}
			/>
			<AmountRow
				variant="secondary"
				label={t('shop.totals.delivery')}
				amount={t('shop.totals.free')}
			/>
			<AmountRow variant="label" label={t('shop.totals.total')} amount={formatPrice(totalCents)} />
		</View>
	);
}
