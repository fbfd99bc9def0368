import { useTranslation } from 'react-i18next';

import ChecklistField from '@/components/forms/ChecklistField';
import ChoiceField from '@/components/forms/ChoiceField';
import Card from '@/components/ui/card';
import { ASSESSMENT_OPTIONS } from '@/constants/assistant';
import { buildOptions } from '@/locales/labels';

/** @param {{ name: keyof typeof ASSESSMENT_OPTIONS, isMultiple: boolean }} props */
export default function Question({ name, isMultiple }) {
	const { t } = useTranslation();
	const options = buildOptions(ASSESSMENT_OPTIONS[name], `assessment.questions.${name}.options`);
	if (isMultiple) return <ChecklistField name={name} options={options} />;

	const label = t(`assessment.questions.${name}.label`);
	const hint = t(`assessment.questions.${name}.hint`, { defaultValue: '' });
	return (
		<Card title={label} subtitle={hint}>
			<ChoiceField name={name} label={label} isLabelHidden options={options} />
		</Card>
	);
}
