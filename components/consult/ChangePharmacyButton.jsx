import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';

/** @param {{ consult: import('@/api/client').Schemas['Consult'] }} props */
export default function ChangePharmacyButton({ consult }) {
	const { t } = useTranslation();
	const router = useRouter();
	if (!consult.canChangePharmacy) return null;

	return (
		<Button
			variant="surface"
			label={t('consult.pharmacy.change')}
			onPress={() => router.push(`/consults/${consult.id}/pharmacy`)}
		/>
	);
}
