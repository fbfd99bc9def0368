import { useTranslation } from 'react-i18next';

import ChecklistField from '@/components/forms/ChecklistField';
import ChoiceField from '@/components/forms/ChoiceField';
import TextField from '@/components/forms/TextField';
import { NONE_OPTION, QUESTIONS } from '@/constants/consult';
import { buildOptions } from '@/locales/labels';

/** @param {{ questionId: keyof typeof QUESTIONS }} props */
export default function QuestionField({ questionId }) {
	const { t } = useTranslation();
	const { type, options } = QUESTIONS[questionId];
	const fieldProps = { name: questionId, label: t(`consult.questions.${questionId}`) };

	if (type === 'text') return <TextField multiline {...fieldProps} />;
	if (type === 'choice') {
		return <ChoiceField options={buildOptions(options, 'consult.options')} {...fieldProps} />;
	}
	return (
		<ChecklistField
			options={buildOptions([...options, NONE_OPTION], 'consult.options')}
			exclusiveValue={NONE_OPTION}
			{...fieldProps}
		/>
	);
}
