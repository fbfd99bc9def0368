import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';

const ICONS = { cart: 'cart', orders: 'receipt' };

/**
 * An empty cart or order history, with the way back to the products.
 *
 * @param {{ subject: keyof typeof ICONS }} props
 */
export default function ShopEmptyState({ subject }) {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<EmptyState
			icon={ICONS[subject]}
			title={t(`shop.${subject}.emptyTitle`)}
			message={t(`shop.${subject}.emptyMessage`)}
		>
			<Button label={t('shop.browse')} onPress={() => router.dismissTo('/shop')} />
		</EmptyState>
	);
}
