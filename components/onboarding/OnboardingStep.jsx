import { useTranslation } from 'react-i18next';

import StepScreen from '@/components/layout/StepScreen';

const STEPS = ['storage', 'disclaimer', 'cycle', 'periods', 'categories'];

/**
 * One onboarding step, with its heading and progress.
 *
 * @param {{ step: string, footer: import('react').ReactNode, children: import('react').ReactNode }} props
 */
export default function OnboardingStep({ step, ...screenProps }) {
	const { t } = useTranslation();
	return (
		<StepScreen
			stepIndex={STEPS.indexOf(step)}
			stepCount={STEPS.length}
			heading={t(`onboarding.${step}.title`)}
			intro={t(`onboarding.${step}.intro`)}
			{...screenProps}
		/>
	);
}
