import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AdminTabScreen from '@/components/admin/AdminTabScreen';
import ItemList from '@/components/layout/ItemList';
import OfflineNotice from '@/components/network/OfflineNotice';
import QueryView from '@/components/network/QueryView';
import AdminPharmacyCard from '@/components/pharmacies/AdminPharmacyCard';
import EmptyState from '@/components/ui/empty-state';
import FloatingAddButton from '@/components/ui/floating-add-button';
import SearchInput from '@/components/ui/search-input';
import Text from '@/components/ui/text';
import { useAdminPharmacySearch } from '@/hooks/pharmacies/usePharmacies';
import { useIsOnline } from '@/hooks/useIsOnline';

// The most pharmacies that one search returns.
const MAX_MATCH_COUNT = 50;

export default function AdminPharmaciesScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const isOnline = useIsOnline();
	const [searchText, setSearchText] = useState('');
	const query = useAdminPharmacySearch(searchText);
	const isSearching = searchText.trim() !== '';
	const emptyKey = isSearching ? 'pharmacies.noMatches' : 'pharmacies.empty';

	const filters = (
		<SearchInput label={t('pharmacies.search')} value={searchText} onChangeText={setSearchText} />
	);

	return (
		<AdminTabScreen name="pharmacies" filters={filters}>
			<QueryView query={query} hasGutter>
				{(pharmacies) => (
					<ItemList
						data={pharmacies}
						keyboardDismissMode="on-drag"
						renderItem={({ item }) => <AdminPharmacyCard pharmacy={item} />}
						ListHeaderComponent={isOnline ? null : <OfflineNotice />}
						ListEmptyComponent={
							<EmptyState
								icon={isSearching ? 'search' : 'storefront'}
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
		</AdminTabScreen>
	);
}
