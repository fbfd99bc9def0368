import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import EditorSheet from '@/components/forms/EditorSheet';
import TextField from '@/components/forms/TextField';
import Card from '@/components/ui/card';
import { useSavePharmacy } from '@/hooks/pharmacies/usePharmacies';
import { pharmacySchema } from '@/schemas/pharmacy';

const NEW_PHARMACY = { name: '', address: '', phone: '', hours: '', active: true };

/** @param {{ pharmacy?: import('@/api/client').Schemas['Pharmacy'] }} props Omit `pharmacy` to add one. */
export default function PharmacyEditor({ pharmacy = NEW_PHARMACY }) {
	const { t } = useTranslation();
	const savePharmacy = useSavePharmacy();
	const form = useForm({ resolver: zodResolver(pharmacySchema), defaultValues: pharmacy });

	return (
		<EditorSheet
			title={t(pharmacy.id ? 'pharmacies.edit' : 'pharmacies.add')}
			form={form}
			onSave={(fields) => savePharmacy.mutateAsync({ ...fields, id: pharmacy.id })}
		>
			<Card className="gap-4">
				<TextField name="name" label={t('pharmacies.fields.name')} autoCapitalize="words" />
				<TextField
					name="address"
					label={t('pharmacies.fields.address')}
					hint={t('pharmacies.fields.addressHint')}
					autoCapitalize="words"
				/>
				<TextField
					name="phone"
					label={t('pharmacies.fields.phone')}
					hint={t('pharmacies.fields.phoneHint')}
					inputMode="tel"
				/>
				<TextField
					name="hours"
					label={t('pharmacies.fields.hours')}
					placeholder={t('pharmacies.fields.hoursPlaceholder')}
				/>
			</Card>
		</EditorSheet>
	);
}
