import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Sheet from '@/components/layout/Sheet';
import QueryView from '@/components/network/QueryView';
import PharmacyEditor from '@/components/pharmacies/PharmacyEditor';
import { useAdminPharmacy } from '@/hooks/pharmacies/usePharmacies';

function StoredPharmacyEditor({ pharmacyId }) {
	const { t } = useTranslation();
	const query = useAdminPharmacy(pharmacyId);
	if (query.data) return <PharmacyEditor pharmacy={query.data} />;

	return (
		<Sheet title={t('pharmacies.edit')}>
			<QueryView query={query} />
		</Sheet>
	);
}

/** Edits the pharmacy of the `pharmacyId` parameter, or adds one. */
export default function PharmacySheet() {
	const { pharmacyId } = useLocalSearchParams();
	return pharmacyId ? <StoredPharmacyEditor pharmacyId={pharmacyId} /> : <PharmacyEditor />;
}
