import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import OnboardingStep from '@/components/onboarding/OnboardingStep';
import Button from '@/components/ui/button';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { updateProfile } from '@/store/profileSlice';

const POINTS = [
	{ name: 'advice', icon: 'medkit', tone: 'primary' },
	{ name: 'estimates', icon: 'calendar', tone: 'pms' },
	{ name: 'emergency', icon: 'call', tone: 'danger' },
];

export default function DisclaimerScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();

	function acceptDisclaimer() {
		dispatch(updateProfile({ disclaimerAcceptedAt: new Date().toISOString() }));
		router.push('/setup');
	}

	return (
		<OnboardingStep
			step="disclaimer"
			footer={<Button label={t('onboarding.disclaimer.accept')} onPress={acceptDisclaimer} />}
		>
			<ListGroup>
				{POINTS.map(({ name, icon, tone }) => (
					<ListRow
						key={name}
						icon={icon}
						tone={tone}
						title={t(`onboarding.disclaimer.${name}.title`)}
						subtitle={t(`onboarding.disclaimer.${name}.description`)}
					/>
				))}
			</ListGroup>
		</OnboardingStep>
	);
}
