import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import AdminTabScreen from '@/components/admin/AdminTabScreen';
import OrderList from '@/components/shop/OrderList';
import Chip from '@/components/ui/chip';
import EmptyState from '@/components/ui/empty-state';
import SearchInput from '@/components/ui/search-input';
import { useAdminOrders } from '@/hooks/shop/useOrders';

const STATUS_FILTERS = ['paid', 'shipped', 'delivered', 'pending', 'cancelled'];
const MAX_ORDER_NUMBER_LENGTH = 12;

export default function AdminOrdersScreen() {
	const { t } = useTranslation();
	const [status, setStatus] = useState('paid');
	const [numberText, setNumberText] = useState('');
	const isSearching = numberText !== '';
	const query = useAdminOrders(isSearching ? { number: Number(numberText) } : { status });
	const emptyKey = isSearching ? 'admin.orders.noMatch' : 'admin.orders.empty';

	const filters = (
		<>
			<SearchInput
				label={t('admin.orders.search')}
				keyboardType="number-pad"
				maxLength={MAX_ORDER_NUMBER_LENGTH}
				value={numberText}
				onChangeText={(text) => setNumberText(text.replace(/\D/g, ''))}
			/>
			{!isSearching && (
				<ScrollView
					horizontal
					role="radiogroup"
					aria-label={t('shop.order.status')}
					showsHorizontalScrollIndicator={false}
					className="-mx-4"
					contentContainerClassName="gap-2 px-4"
				>
					{STATUS_FILTERS.map((name) => (
						<Chip
							key={name}
							role="radio"
							label={t(`admin.orders.filters.${name}`)}
							isSelected={name === status}
							onPress={() => setStatus(name)}
						/>
					))}
				</ScrollView>
			)}
		</>
	);

	return (
		<AdminTabScreen name="index" filters={filters}>
			<OrderList
				query={query}
				basePath="/admin/orders"
				emptyState={
					<EmptyState
						icon={isSearching ? 'search' : 'receipt'}
						title={t(`${emptyKey}.title`)}
						message={t(`${emptyKey}.message`)}
					/>
				}
			/>
		</AdminTabScreen>
	);
}
