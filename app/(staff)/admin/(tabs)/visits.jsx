import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BilledConsultCard from '@/components/consult/BilledConsultCard';
import TabScreen from '@/components/layout/TabScreen';
import PagedList from '@/components/network/PagedList';
import EmptyState from '@/components/ui/empty-state';
import SearchInput from '@/components/ui/search-input';
import { useBilledConsults } from '@/hooks/consults/useConsults';

const REFERENCE_LENGTH = 8;

export default function AdminVisitsScreen() {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.admin' });
	const [referencePrefix, setReferencePrefix] = useState('');
	const query = useBilledConsults(referencePrefix || null);
	const emptyKey = referencePrefix ? 'noMatch' : 'empty';

	function handleSearch(text) {
		setReferencePrefix(text.replace(/[^a-z\d]/gi, '').slice(0, REFERENCE_LENGTH));
	}

	return (
		<TabScreen title={t('title')} isScrollable={false}>
			<View className="px-4 py-2">
				<SearchInput
					label={t('search')}
					autoCapitalize="characters"
					value={referencePrefix}
					onChangeText={handleSearch}
				/>
			</View>
			<PagedList
				query={query}
				renderItem={({ item }) => <BilledConsultCard consult={item} />}
				emptyState={
					<EmptyState
						icon="receipt"
						title={t(`${emptyKey}.title`)}
						message={t(`${emptyKey}.message`)}
					/>
				}
				loadMoreLabel={t('loadMore')}
			/>
		</TabScreen>
	);
}
