import IntakeFormStep from '@/components/consult/intake/IntakeFormStep';
import QuestionField from '@/components/consult/intake/QuestionField';
import { QUESTION_IDS_BY_REASON } from '@/constants/consult';
import { useConsultDraft } from '@/hooks/consults/useConsultDraft';

export default function QuestionsStep() {
	const { reason, answersForm } = useConsultDraft();
	return (
		<IntakeFormStep step="questions" form={answersForm} getNextStep={() => 'patient'}>
			{QUESTION_IDS_BY_REASON[reason]?.map((id) => (
				<QuestionField key={id} questionId={id} />
			))}
		</IntakeFormStep>
	);
}
