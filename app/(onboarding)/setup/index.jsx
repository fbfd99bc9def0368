import { useRouter } from 'expo-router';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import OnboardingStep from '@/components/onboarding/OnboardingStep';
import LengthRow from '@/components/settings/LengthRow';
import Button from '@/components/ui/button';
import ListGroup from '@/components/ui/list-group';
import Notice from '@/components/ui/notice';
import SwitchRow from '@/components/ui/switch-row';
import { CYCLE_LENGTH_RANGE, TRACKED_CATEGORIES } from '@/constants/cycle';

const LENGTH_FIELDS = ['avgCycleLen', 'avgPeriodLen'];
const BEGINNER_CATEGORIES = TRACKED_CATEGORIES.filter(
	(category) => category !== 'sex' && category !== 'fertility',
);

export default function CycleSetupScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const { setValue, resetField } = useFormContext();
	const isNewToPeriods = useWatch({ name: 'isNewToPeriods' });

	function handleBeginnerChange(isOn) {
		LENGTH_FIELDS.forEach((name) => resetField(name));
		setValue('isNewToPeriods', isOn);
		setValue('trackedCategories', isOn ? BEGINNER_CATEGORIES : TRACKED_CATEGORIES);
	}

	return (
		<OnboardingStep
			step="cycle"
			footer={<Button label={t('common.continue')} onPress={() => router.push('/setup/periods')} />}
		>
			<ListGroup>
				<SwitchRow
					title={t('onboarding.cycle.beginner')}
					subtitle={t('onboarding.cycle.beginnerHint')}
					isOn={isNewToPeriods}
					onChange={handleBeginnerChange}
				/>
			</ListGroup>
			{isNewToPeriods ? (
				<Notice
					tone="fertile"
					icon="leaf"
					title={t('onboarding.cycle.beginnerTitle')}
					message={t('onboarding.cycle.beginnerMessage', CYCLE_LENGTH_RANGE)}
				/>
			) : (
				<ListGroup>
					{LENGTH_FIELDS.map((name) => (
						<Controller
							key={name}
							name={name}
							render={({ field }) => (
								<LengthRow name={name} value={field.value} onChange={field.onChange} />
							)}
						/>
					))}
				</ListGroup>
			)}
		</OnboardingStep>
	);
}
