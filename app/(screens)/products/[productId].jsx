import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Screen from '@/components/layout/Screen';
import QueryView from '@/components/network/QueryView';
import AddToCartBar from '@/components/shop/AddToCartBar';
import CartButton from '@/components/shop/CartButton';
import CategoryPicture from '@/components/shop/CategoryPicture';
import { getCategoryLabel } from '@/components/shop/shopText';
import StockBadge from '@/components/shop/StockBadge';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import { useProduct } from '@/hooks/shop/useProducts';
import { formatPrice } from '@/lib/formatPrice';

export default function ProductScreen() {
	const { t } = useTranslation();
	const { productId } = useLocalSearchParams();
	const query = useProduct(productId);

	return (
		<Screen
			title={query.data && getCategoryLabel(query.data.category)}
			actions={<CartButton />}
			footer={query.data && <AddToCartBar product={query.data} />}
		>
			<QueryView query={query}>
				{(product) => (
					<>
						<CategoryPicture
							category={product.category}
							productId={product.id}
							className="h-64 rounded-2xl"
						/>
						<View className="gap-2">
							<Text variant="title">{product.name}</Text>
							<View className="flex-row flex-wrap items-center gap-3">
								<Text className="text-xl font-semibold">{formatPrice(product.priceCents)}</Text>
								<StockBadge stock={product.stock} />
							</View>
						</View>
						<Text>{product.description}</Text>
						<ListGroup>
							<ListRow
								icon="cube"
								tone="fertile"
								title={t('shop.freeDelivery')}
								subtitle={t('shop.freeDeliveryHint')}
							/>
							<ListRow
								icon="arrow-undo"
								title={t('shop.freeCancellation')}
								subtitle={t('shop.freeCancellationHint')}
							/>
						</ListGroup>
					</>
				)}
			</QueryView>
		</Screen>
	);
}
