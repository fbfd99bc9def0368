import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ProductLoader from '@/components/admin/ProductLoader';
import ChoiceField from '@/components/forms/ChoiceField';
import EditorSheet from '@/components/forms/EditorSheet';
import TextField from '@/components/forms/TextField';
import Card from '@/components/ui/card';
import { useRestockProduct } from '@/hooks/shop/useProducts';
import { buildOptions } from '@/locales/labels';
import { createRestockSchema } from '@/schemas/product';

function RestockEditor({ product: { id: productId, name, stock } }) {
	const { t } = useTranslation();
	const restockProduct = useRestockProduct();
	const form = useForm({
		resolver: zodResolver(createRestockSchema(stock)),
		defaultValues: { direction: 'add', qty: '' },
	});

	return (
		<EditorSheet
			title={t('admin.restock.title')}
			form={form}
			onSave={({ qty }) => restockProduct.mutateAsync({ productId, qty })}
		>
			<Card title={name} subtitle={t('admin.restock.current', { stock })}>
				<ChoiceField
					name="direction"
					label={t('admin.restock.direction')}
					options={buildOptions(['add', 'remove'], 'admin.restock.directions')}
				/>
				<TextField name="qty" label={t('admin.restock.qty')} keyboardType="number-pad" />
			</Card>
		</EditorSheet>
	);
}

export default function RestockSheet() {
	const { t } = useTranslation();
	const { productId } = useLocalSearchParams();
	return (
		<ProductLoader title={t('admin.restock.title')} productId={productId}>
			{(product) => <RestockEditor product={product} />}
		</ProductLoader>
	);
}
