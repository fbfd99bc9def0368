import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ProductFields from '@/components/admin/ProductFields';
import ProductLoader from '@/components/admin/ProductLoader';
import EditorSheet from '@/components/forms/EditorSheet';
import { useCreateProduct, useUpdateProduct } from '@/hooks/shop/useProducts';
import { newProductSchema, productSchema } from '@/schemas/product';

function NewProductEditor() {
	const { t } = useTranslation();
	const createProduct = useCreateProduct();
	const form = useForm({
		resolver: zodResolver(newProductSchema),
		defaultValues: { name: '', category: null, description: '', priceCents: '', stock: '' },
	});
	return (
		<EditorSheet title={t('admin.product.addTitle')} form={form} onSave={createProduct.mutateAsync}>
			<ProductFields hasStockField />
		</EditorSheet>
	);
}

function ProductEditor({ product: { id: productId, name, category, description, priceCents } }) {
	const { t } = useTranslation();
	const updateProduct = useUpdateProduct();
	const form = useForm({
		resolver: zodResolver(productSchema),
		defaultValues: { name, category, description, priceCents: (priceCents / 100).toFixed(2) },
	});
	return (
		<EditorSheet
			title={t('admin.product.editTitle')}
			form={form}
			onSave={(changes) => updateProduct.mutateAsync({ productId, ...changes })}
		>
			<ProductFields />
		</EditorSheet>
	);
}

/** Edits the product of the `productId` parameter, or creates one. */
export default function ProductSheet() {
	const { t } = useTranslation();
	const { productId } = useLocalSearchParams();
	if (!productId) return <NewProductEditor />;
	return (
		<ProductLoader title={t('admin.product.editTitle')} productId={productId}>
			{(product) => <ProductEditor product={product} />}
		</ProductLoader>
	);
}
