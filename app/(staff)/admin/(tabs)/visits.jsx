import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BilledConsultCard from '@/components/consult/BilledConsultCard';
import ItemList from '@/components/layout/ItemList';
import TabScreen from '@/components/layout/TabScreen';
import QueryView from '@/components/network/QueryView';
import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import Input from '@/components/ui/input';
import { useBilledConsults } from '@/hooks/consults/useConsults';

const REFERENCE_PATTERN = /^[0-9a-f]{8}$/i;

export default function AdminVisitsScreen() {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.admin' });
	const [searchText, setSearchText] = useState('');
	const reference = REFERENCE_PATTERN.test(searchText) ? searchText : null;
	const query = useBilledConsults(reference);
	const emptyKey = searchText === '' ? 'empty' : 'noMatch';

	return (
		<TabScreen title={t('title')} isScrollable={false}>
			<View className="px-4 py-2">
				<Input
					aria-label={t('search')}
					placeholder={t('search')}
					autoCapitalize="characters"
					autoCorrect={false}
					value={searchText}
					onChangeText={(text) => setSearchText(text.trim())}
				/>
			</View>
			<QueryView query={query} hasGutter>
				{(consults) => (
					<ItemList
						data={searchText === '' || reference ? consults : []}
						keyExtractor={(consult) => consult.id}
						renderItem={({ item }) => <BilledConsultCard consult={item} />}
						ListEmptyComponent={
							<EmptyState
								icon="receipt"
								title={t(`${emptyKey}.title`)}
								message={t(`${emptyKey}.message`)}
							/>
						}
						ListFooterComponent={
							query.hasNextPage && (
								<Button
									variant="secondary"
									label={t('loadMore')}
									isLoading={query.isFetchingNextPage}
									onPress={() => query.fetchNextPage()}
								/>
							)
						}
					/>
				)}
			</QueryView>
		</TabScreen>
	);
}
