import { useTranslation } from 'react-i18next';

import Badge from '@/components/ui/badge';
import { LOW_STOCK_THRESHOLD } from '@/constants/shop';

/** @param {{ stock: number, className?: string }} props */
export default function StockBadge({ stock, className }) {
	const { t } = useTranslation();
	if (stock === 0)
		return <Badge tone="danger" label={t('shop.stock.soldOut')} className={className} />;
	if (stock <= LOW_STOCK_THRESHOLD) {
		return <Badge tone="warning" label={t('shop.stock.low', { stock })} className={className} />;
	}
	return (
		<Badge tone="fertile" label={t('shop.stock.available', { stock })} className={className} />
	);
}
