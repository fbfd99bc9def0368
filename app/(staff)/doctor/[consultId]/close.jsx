import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { closeConsult } from '@/api/doctors';
import ConsultLoader from '@/components/consult/ConsultLoader';
import EditorSheet from '@/components/forms/EditorSheet';
import TextField from '@/components/forms/TextField';
import Notice from '@/components/ui/notice';
import { useConsultMutation } from '@/hooks/consults/useConsults';
import { closingSchema } from '@/schemas/consult';

export default function CloseConsultSheet() {
	const { t } = useTranslation(undefined, { keyPrefix: 'doctor.close' });
	const closing = useConsultMutation(closeConsult);
	const form = useForm({ resolver: zodResolver(closingSchema), defaultValues: { summary: '' } });

	return (
		<ConsultLoader feature="doctor">
			{({ id: consultId, prescriptions }) => (
				<EditorSheet
					title={t('title')}
					saveLabel={t('action')}
					feature="doctor"
					form={form}
					onSave={({ summary }) => closing.mutateAsync({ consultId, summary })}
				>
					{prescriptions.some(({ sentAt }) => sentAt === null) && (
						<Notice tone="warning" message={t('unsent')} />
					)}
					<TextField
						multiline
						name="summary"
						label={t('summary')}
						hint={t('summaryHint')}
						className="min-h-40"
					/>
				</EditorSheet>
			)}
		</ConsultLoader>
	);
}
