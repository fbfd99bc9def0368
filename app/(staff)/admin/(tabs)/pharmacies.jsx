import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ItemList from '@/components/layout/ItemList';
import TabScreen from '@/components/layout/TabScreen';
import OfflineNotice from '@/components/network/OfflineNotice';
import QueryView from '@/components/network/QueryView';
import AdminPharmacyCard from '@/components/pharmacies/AdminPharmacyCard';
import EmptyState from '@/components/ui/empty-state';
import FloatingAddButton from '@/components/ui/floating-add-button';
import SearchInput from '@/components/ui/search-input';
import Text from '@/components/ui/text';
import { useAdminPharmacySearch } from '@/hooks/pharmacies/usePharmacies';

// The most pharmacies that one search returns.
const MAX_MATCH_COUNT = 50;

export default function AdminPharmaciesScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const [searchText, setSearchText] = useState('');
	const query = useAdminPharmacySearch(searchText);
	const emptyKey = searchText.trim() ? 'pharmacies.noMatches' : 'pharmacies.empty';

	return (
		<TabScreen title={t('pharmacies.title')} isScrollable={false}>
			<View className="px-4 py-2">
				<SearchInput
					label={t('pharmacies.search')}
					value={searchText}
					onChangeText={setSearchText}
				/>
			</View>
			<QueryView query={query} hasGutter>
				{(pharmacies) => (
					<ItemList
						data={pharmacies}
						keyboardDismissMode="on-drag"
						renderItem={({ item }) => <AdminPharmacyCard pharmacy={item} />}
						ListHeaderComponent={query.isPaused ? OfflineNotice : null}
						ListEmptyComponent={
							<EmptyState
								icon="storefront"
								title={t(`${emptyKey}.title`)}
								message={t(`${emptyKey}.message`)}
							/>
						}
						ListFooterComponent={
							pharmacies.length === MAX_MATCH_COUNT ? (
								<Text variant="secondary" className="text-center">
									{t('pharmacies.truncated', { count: MAX_MATCH_COUNT })}
								</Text>
							) : null
						}
					/>
				)}
			</QueryView>
			<FloatingAddButton
				label={t('pharmacies.add')}
				onPress={() => router.push('/admin/pharmacy')}
			/>
		</TabScreen>
	);
}
