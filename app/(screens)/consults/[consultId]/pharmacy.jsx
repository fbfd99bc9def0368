import { useTranslation } from 'react-i18next';

import { changePharmacy } from '@/api/consults';
import ConsultLoader from '@/components/consult/ConsultLoader';
import PharmacyPicker from '@/components/consult/PharmacyPicker';
import Screen from '@/components/layout/Screen';
import { showToast } from '@/components/ui/toast';
import { useConsultMutation } from '@/hooks/consults/useConsults';
import { useGoBack } from '@/hooks/useGoBack';
import { getErrorMessage } from '@/locales/getErrorMessage';

export default function ChangePharmacyScreen() {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.pharmacy' });
	const goBack = useGoBack();
	const change = useConsultMutation(changePharmacy, {
		onSuccess: () => showToast(t('changed')),
		onError: (error) => showToast(getErrorMessage(error, 'consult'), 'error'),
	});

	return (
		<ConsultLoader feature="consult">
			{(consult) => (
				<Screen title={t('change')}>
					<PharmacyPicker
						currentPharmacy={consult.pharmacy}
						onSelect={(pharmacy) =>
							change.mutate({ consultId: consult.id, pharmacy }, { onSuccess: goBack })
						}
					/>
				</Screen>
			)}
		</ConsultLoader>
	);
}
