import IntakeFormStep from '@/components/consult/intake/IntakeFormStep';
import ChecklistField from '@/components/forms/ChecklistField';
import { NONE_OPTION } from '@/constants/consult';
import { useConsultDraft } from '@/hooks/consults/useConsultDraft';
import { listRedFlagIds } from '@/lib/consult/redFlags';
import { buildOptions } from '@/locales/labels';

export default function SafetyStep() {
	const { reason, safetyForm } = useConsultDraft();
	return (
		<IntakeFormStep
			step="safety"
			form={safetyForm}
			getNextStep={({ redFlags }) => (redFlags.length > 0 ? 'advice' : 'questions')}
		>
			<ChecklistField
				name="redFlags"
				options={buildOptions([...listRedFlagIds(reason), NONE_OPTION], 'consult.options')}
				exclusiveValue={NONE_OPTION}
			/>
		</IntakeFormStep>
	);
}
