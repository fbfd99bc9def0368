import { useTranslation } from 'react-i18next';

import Sheet from '@/components/layout/Sheet';
import QueryView from '@/components/network/QueryView';
import Notice from '@/components/ui/notice';
import { useAdminProducts } from '@/hooks/shop/useProducts';

/**
 * Shows a sheet with the loading and error states until the product is available.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.productId
 * @param {(product: import('@/constants/shop').Product) => import('react').ReactNode} props.children
 */
export default function ProductLoader({ title, productId, children }) {
	const { t } = useTranslation();
	const query = useAdminProducts();
	const product = query.data?.find(({ id }) => id === productId);
	if (product) return children(product);

	return (
		<Sheet title={title}>
			<QueryView query={query}>
				{() => <Notice tone="danger" message={t('common.errors.not_found')} />}
			</QueryView>
		</Sheet>
	);
}
