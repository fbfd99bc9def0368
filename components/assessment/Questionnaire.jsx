import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SummaryLink from '@/components/assistant/SummaryLink';
import Screen from '@/components/layout/Screen';
import OfflineNotice from '@/components/network/OfflineNotice';
import Button from '@/components/ui/button';
import ListGroup from '@/components/ui/list-group';
import Notice from '@/components/ui/notice';
import Text from '@/components/ui/text';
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

	useDiscardGuard(isDirty);

	async function completeStep() {
		if (!(await form.trigger(step.questions))) return;
		if (isLastStep) assessment.mutate(form.getValues());
		else setStepIndex(stepIndex + 1);
	}

	const footer = (
		<>
			{isFirstStep && urgentSigns.length > 0 && <UrgentSignNotice urgentSigns={urgentSigns} />}
			{isLastStep && <OfflineNotice />}
			{isLastStep && isOnline && assessment.isError && (
				<Notice tone="danger" message={getErrorMessage(assessment.error)} />
			)}
			{step.questions.some((name) => errors[name]) && (
				<Notice tone="danger" message={t('assessment.validation.step')} />
			)}
			<View className="flex-row gap-2">
				{!isFirstStep && (
					<Button
						variant="secondary"
						label={t('assessment.previous')}
						onPress={() => setStepIndex(stepIndex - 1)}
					/>
				)}
				<Button
					label={t(isLastStep ? 'assessment.submit' : 'common.continue')}
					disabled={isLastStep && !isOnline}
					isLoading={assessment.isPending}
					onPress={completeStep}
					className="flex-1"
				/>
			</View>
		</>
	);

	return (
		<Screen
			// A new scroll view starts each step at its top.
			key={step.name}
			title={t('care.assessment.title')}
			footer={footer}
			actions={
				<Text variant="secondary" className="pr-2">
					{t('assessment.progress', { number: stepIndex + 1, total: STEPS.length })}
				</Text>
			}
		>
			{isFirstStep && <OfflineNotice />}
			<Text variant="title">{t(`assessment.steps.${step.name}`)}</Text>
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
		</Screen>
	);
}
