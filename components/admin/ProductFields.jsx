import { useTranslation } from 'react-i18next';

import ChoiceField from '@/components/forms/ChoiceField';
import TextField from '@/components/forms/TextField';
import Card from '@/components/ui/card';
import { PRODUCT_CATEGORIES } from '@/constants/shop';
import { buildOptions } from '@/locales/labels';

/** @param {{ hasStockField?: boolean }} props True for `newProductSchema`, false for `productSchema`. */
export default function ProductFields({ hasStockField = false }) {
	const { t } = useTranslation();
	return (
		<>
			<Card>
				<TextField name="name" label={t('admin.product.name')} />
				<ChoiceField
					name="category"
					label={t('shop.category')}
					options={buildOptions(PRODUCT_CATEGORIES, 'shop.categories')}
				/>
				<TextField name="description" label={t('admin.product.description')} multiline />
			</Card>
			<Card>
				<TextField name="priceCents" label={t('admin.product.price')} keyboardType="decimal-pad" />
				{hasStockField && (
					<TextField name="stock" label={t('admin.product.stock')} keyboardType="number-pad" />
				)}
			</Card>
		</>
	);
}
