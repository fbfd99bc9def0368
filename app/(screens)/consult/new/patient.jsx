import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import IntakeFormStep from '@/components/consult/intake/IntakeFormStep';
import Field from '@/components/forms/Field';
import StateField from '@/components/forms/StateField';
import TextField from '@/components/forms/TextField';
import Card from '@/components/ui/card';
import ListGroup from '@/components/ui/list-group';
import SwitchRow from '@/components/ui/switch-row';
import { useConsultDraft } from '@/hooks/consults/useConsultDraft';
import { formatBirthDateInput } from '@/lib/consult/birthDate';

export default function PatientStep() {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.patient' });
	const { patientForm } = useConsultDraft();
	const birthDate = useController({ control: patientForm.control, name: 'birthDate' });
	const consent = useController({ control: patientForm.control, name: 'hasConsented' });

	return (
		<IntakeFormStep step="patient" form={patientForm} getNextStep={() => 'pharmacy'}>
			<Card className="gap-4">
				<TextField
					name="name"
					label={t('name')}
					autoComplete="name"
					autoCapitalize="words"
					autoCorrect={false}
				/>
				<TextField
					name="birthDate"
					label={t('birthDate')}
					placeholder={t('birthDatePlaceholder')}
					inputMode="numeric"
					onChangeText={(text) => birthDate.field.onChange(formatBirthDateInput(text))}
				/>
				<StateField name="state" label={t('state')} />
				<TextField
					name="phone"
					label={t('phone')}
					hint={t('phoneHint')}
					inputMode="tel"
					autoComplete="tel"
				/>
			</Card>
			<Card className="gap-4">
				<TextField name="allergies" label={t('allergies')} placeholder={t('listPlaceholder')} />
				<TextField name="medicines" label={t('medicines')} placeholder={t('listPlaceholder')} />
				<TextField name="conditions" label={t('conditions')} />
			</Card>
			<Field error={consent.fieldState.error}>
				<ListGroup>
					<SwitchRow
						title={t('consent')}
						subtitle={t('consentDetails')}
						isOn={consent.field.value}
						onChange={consent.field.onChange}
					/>
				</ListGroup>
			</Field>
		</IntakeFormStep>
	);
}
