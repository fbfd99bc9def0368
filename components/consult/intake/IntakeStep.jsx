import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import StepScreen from '@/components/layout/StepScreen';
import { useConsultDraft } from '@/hooks/consults/useConsultDraft';

const NUMBERED_STEPS = ['reason', 'safety', 'questions', 'patient', 'pharmacy', 'review'];

/**
 * The frame of one step of a new consult.
 *
 * @param {object} props
 * @param {string} props.step A key of `consult.steps`.
 * @param {string | null} [props.errorMessage] Pinned above `footer`.
 * @param {import('react').ReactNode} [props.footer]
 * @param {import('react').ReactNode} props.children
 */
export default function IntakeStep({ step, ...screenProps }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.steps' });
	const { reason } = useConsultDraft();
	// A link can open a later step with an empty draft.
	if (reason === null && step !== 'reason') return <Redirect href="/consult/new" />;

	return (
		<StepScreen
			title={t('screenTitle')}
			stepIndex={NUMBERED_STEPS.indexOf(step)}
			stepCount={NUMBERED_STEPS.length}
			heading={t(`${step}.title`)}
			intro={t(`${step}.intro`)}
			{...screenProps}
		/>
	);
}
