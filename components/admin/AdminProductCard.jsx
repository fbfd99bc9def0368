import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import CategoryPicture from '@/components/shop/CategoryPicture';
import StockBadge from '@/components/shop/StockBadge';
import Badge from '@/components/ui/badge';
import Card from '@/components/ui/card';
import OverflowMenu from '@/components/ui/overflow-menu';
import Text from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useConfirm } from '@/context/ConfirmContext';
import { useUpdateProduct } from '@/hooks/shop/useProducts';
import { formatPrice } from '@/lib/formatPrice';
import { getErrorMessage } from '@/locales/getErrorMessage';

/** @param {{ product: import('@/constants/shop').Product }} props */
export default function AdminProductCard({ product }) {
	const { t } = useTranslation();
	const router = useRouter();
	const confirm = useConfirm();
	const updateProduct = useUpdateProduct();
	const { id: productId, name } = product;
	const openSheet = (pathname) => router.push({ pathname, params: { productId } });

	function setActive(active) {
		updateProduct.mutate(
			{ productId, active },
			{ onError: (error) => showToast(getErrorMessage(error), 'error') },
		);
	}

	async function handleDeactivate() {
		const isConfirmed = await confirm({
			title: t('admin.products.deactivateTitle'),
			message: t('admin.products.deactivateMessage', { name }),
			confirmLabel: t('admin.products.deactivate'),
			isDestructive: true,
		});
		if (isConfirmed) setActive(false);
	}

	const menuItems = [
		{ label: t('common.edit'), icon: 'create-outline', onPress: () => openSheet('/admin/product') },
		{
			label: t('admin.restock.title'),
			icon: 'cube-outline',
			onPress: () => openSheet('/admin/restock'),
		},
		product.active
			? {
					label: t('admin.products.deactivate'),
					icon: 'eye-off-outline',
					isDestructive: true,
					onPress: handleDeactivate,
				}
			: {
					label: t('admin.products.activate'),
					icon: 'eye-outline',
					onPress: () => setActive(true),
				},
	];

	return (
		<Card className="flex-row items-center gap-0 p-3 pr-1">
			<Pressable
				role="button"
				onPress={() => openSheet('/admin/product')}
				className="flex-1 flex-row items-center gap-3 active:opacity-70"
			>
				<CategoryPicture
					category={product.category}
					productId={productId}
					className="h-16 w-16 rounded-xl"
				/>
				<View className="flex-1 gap-1">
					<Text variant="label">{name}</Text>
					<View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
						<Text variant="secondary">{formatPrice(product.priceCents)}</Text>
						<StockBadge stock={product.stock} />
						{!product.active && <Badge tone="danger" label={t('admin.products.inactive')} />}
					</View>
				</View>
			</Pressable>
			<OverflowMenu label={t('admin.products.options', { name })} items={menuItems} />
		</Card>
	);
}
