import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Screen from '@/components/layout/Screen';
import Text from '@/components/ui/text';

const STEPS = ['storage', 'disclaimer', 'cycle', 'periods', 'categories'];

/**
 * One onboarding step, with its heading and progress.
 *
 * @param {{ step: string, footer: import('react').ReactNode, children: import('react').ReactNode }} props
 */
export default function StepScreen({ step, footer, children }) {
	const { t } = useTranslation();
	const progress = t('onboarding.progress', {
		number: STEPS.indexOf(step) + 1,
		total: STEPS.length,
	});

	return (
		<Screen
			footer={footer}
			actions={
				<Text variant="secondary" className="pr-2">
					{progress}
				</Text>
			}
		>
			<View className="gap-1">
				<Text variant="title">{t(`onboarding.${step}.title`)}</Text>
				<Text className="text-muted">{t(`onboarding.${step}.intro`)}</Text>
			</View>
			{children}
		</Screen>
	);
}
