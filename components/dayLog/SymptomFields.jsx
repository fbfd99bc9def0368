import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import MultiChoiceField from '@/components/forms/MultiChoiceField';
import TextField from '@/components/forms/TextField';
import Card from '@/components/ui/card';
import { SYMPTOMS } from '@/constants/dayLog';
import { getSymptomLabel } from '@/locales/labels';
import { selectSettings } from '@/store/settingsSlice';

/** Built-in and custom symptoms, and a field for a new one. */
export default function SymptomFields() {
	const { t } = useTranslation();
	const { customSymptoms } = useSelector(selectSettings);
	const { formState } = useFormContext();
	// A stored log can hold a custom symptom that has since been removed from the settings.
	const symptoms = new Set([...SYMPTOMS, ...customSymptoms, ...formState.defaultValues.symptoms]);
	const options = [...symptoms].map((value) => ({ value, label: getSymptomLabel(value) }));

	return (
		<Card title={t('dayLog.fields.symptoms')}>
			<MultiChoiceField name="symptoms" options={options} />
			<TextField
				name="newSymptom"
				label={t('dayLog.newSymptom.label')}
				hint={t('dayLog.newSymptom.hint')}
			/>
		</Card>
	);
}
