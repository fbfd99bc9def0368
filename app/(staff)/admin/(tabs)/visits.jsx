import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AdminTabScreen from '@/components/admin/AdminTabScreen';
import BilledConsultCard from '@/components/consult/BilledConsultCard';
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

	const filters = (
		<SearchInput
			label={t('search')}
			autoCapitalize="characters"
			value={referencePrefix}
			onChangeText={handleSearch}
		/>
	);

	return (
		<AdminTabScreen name="visits" filters={filters}>
			<PagedList
				query={query}
				renderItem={({ item }) => <BilledConsultCard consult={item} />}
				emptyState={
					<EmptyState
						icon={referencePrefix ? 'search' : 'medkit'}
						title={t(`${emptyKey}.title`)}
						message={t(`${emptyKey}.message`)}
					/>
				}
				loadMoreLabel={t('loadMore')}
			/>
		</AdminTabScreen>
	);
}
