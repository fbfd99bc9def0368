import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { createPrescription } from '@/api/doctors';
import PharmacyCard from '@/components/consult/PharmacyCard';
import EditorSheet from '@/components/forms/EditorSheet';
import TextField from '@/components/forms/TextField';
import Card from '@/components/ui/card';
import ListGroup from '@/components/ui/list-group';
import StepperRow from '@/components/ui/stepper-row';
import { REFILL_RANGE } from '@/constants/consult';
import { useConsultMutation } from '@/hooks/consults/useConsults';
import { prescriptionSchema } from '@/schemas/consult';

import DrugFields from './DrugFields';
import PatientOverview from './PatientOverview';

/** @param {{ consult: import('@/api/client').Schemas['Consult'] }} props */
export default function PrescriptionEditor({ consult }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'doctor.prescribe' });
	// A retry after a lost response must not add a second prescription.
	const [id] = useState(() => createUuid());
	const creation = useConsultMutation(createPrescription);
	const form = useForm({
		resolver: zodResolver(prescriptionSchema),
		defaultValues: { drugName: '', rxcui: '', dose: '', quantity: '', refills: 0 },
	});
	const refills = useController({ control: form.control, name: 'refills' });

	return (
		<EditorSheet
			title={t('title')}
			feature="doctor"
			form={form}
			onSave={(values) => creation.mutateAsync({ ...values, id, consultId: consult.id })}
		>
			<PatientOverview consult={consult} />
			<DrugFields reason={consult.reason} />
			<Card className="gap-4">
				<TextField multiline name="dose" label={t('dose')} hint={t('doseHint')} />
				<TextField name="quantity" label={t('quantity')} placeholder={t('quantityPlaceholder')} />
			</Card>
			<ListGroup>
				<StepperRow
					title={t('refills')}
					range={REFILL_RANGE}
					value={refills.field.value}
					onChange={refills.field.onChange}
				/>
			</ListGroup>
			<PharmacyCard pharmacy={consult.pharmacy} />
		</EditorSheet>
	);
}
