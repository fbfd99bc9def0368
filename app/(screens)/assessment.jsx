import AssessmentResult from '@/components/assessment/AssessmentResult';
import Questionnaire from '@/components/assessment/Questionnaire';
import { useAssessment } from '@/hooks/assistant/useAssessment';

export default function AssessmentScreen() {
	const assessment = useAssessment();
	if (assessment.data) return <AssessmentResult result={assessment.data} />;
	return <Questionnaire assessment={assessment} />;
}
