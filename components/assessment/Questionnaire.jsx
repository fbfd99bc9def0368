import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SummaryLink from '@/components/assistant/SummaryLink';
import StepScreen from '@/components/layout/StepScreen';
import OfflineNotice from '@/components/network/OfflineNotice';
import OnlineButton from '@/components/network/OnlineButton';
import Button from '@/components/ui/button';
import ListGroup from '@/components/ui/list-group';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { assessmentSchema } from '@/schemas/assessment';

import Question from './Question';
import UrgentSignNotice from './UrgentSignNotice';

const STEPS = [
	{ name: 'urgent', questions: ['urgentSigns'] },
	{ name: 'periods', questions: ['flow', 'pain', 'pregnancy'] },
	{ name: 'symptoms', questions: ['symptoms'] },
	{ name: 'wellbeing', questions: ['ageGroup', 'mood', 'sleep'] },
];

const DEFAULT_VALUES = {
	urgentSigns: [],
	flow: null,
	pain: null,
	pregnancy: null,
	symptoms: [],
	ageGroup: null,
	mood: null,
	sleep: null,
};

/** @param {{ assessment: ReturnType<typeof import('@/hooks/assistant/useAssessment').useAssessment> }} props */
export default function Questionnaire({ assessment }) {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	const form = useForm({
		resolver: zodResolver(assessmentSchema),
		defaultValues: DEFAULT_VALUES,
		mode: 'onChange',
	});
	const { isDirty, errors } = useFormState({ control: form.control });
	const urgentSigns = useWatch({ control: form.control, name: 'urgentSigns' });
	const [stepIndex, setStepIndex] = useState(0);
	const step = STEPS[stepIndex];
	const isFirstStep = stepIndex === 0;
	const isLastStep = stepIndex === STEPS.length - 1;

	// The steps share one route, so back navigation is turned into the previous step.
	usePreventRemove(!isFirstStep, () => setStepIndex(stepIndex - 1));
	useDiscardGuard(isFirstStep && isDirty);

	async function completeStep() {
		if (!(await form.trigger(step.questions))) return;
		if (isLastStep) assessment.mutate(form.getValues());
		else setStepIndex(stepIndex + 1);
	}

	function getStepError() {
		if (step.questions.some((name) => errors[name])) return t('assessment.validation.step');
		if (isLastStep && isOnline && assessment.isError) return getErrorMessage(assessment.error);
		return null;
	}

	const footer = isLastStep ? (
		<OnlineButton
			label={t('assessment.submit')}
			isLoading={assessment.isPending}
			onPress={completeStep}
		/>
	) : (
		<>
			{isFirstStep && urgentSigns.length > 0 && <UrgentSignNotice urgentSigns={urgentSigns} />}
			<Button label={t('common.continue')} onPress={completeStep} />
		</>
	);

	return (
		<StepScreen
			// A new scroll view starts each step at its top.
			key={step.name}
			title={t('care.assessment.title')}
			stepIndex={stepIndex}
			stepCount={STEPS.length}
			heading={t(`assessment.steps.${step.name}.title`)}
			intro={t(`assessment.steps.${step.name}.intro`)}
			errorMessage={getStepError()}
			footer={footer}
		>
			{isFirstStep && <OfflineNotice />}
			<FormProvider {...form}>
				{step.questions.map((name) => (
					<Question key={name} name={name} isMultiple={Array.isArray(DEFAULT_VALUES[name])} />
				))}
			</FormProvider>
			{isLastStep && (
				<ListGroup footnote={t('assessment.privacy')}>
					<SummaryLink />
				</ListGroup>
			)}
		</StepScreen>
	);
}
