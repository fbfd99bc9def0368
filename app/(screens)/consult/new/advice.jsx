import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import IntakeStep from '@/components/consult/intake/IntakeStep';
import RedFlagAdvice from '@/components/consult/RedFlagAdvice';
import Button from '@/components/ui/button';
import { useConsultDraft } from '@/hooks/consults/useConsultDraft';

export default function AdviceStep() {
	const { t } = useTranslation();
	const router = useRouter();
	const { safetyForm } = useConsultDraft();

	return (
		<IntakeStep
			step="advice"
			footer={
				<Button
					variant="ghost"
					label={t('consult.steps.advice.continue')}
					onPress={() => router.navigate('/consult/new/questions')}
				/>
			}
		>
			<RedFlagAdvice redFlags={safetyForm.getValues('redFlags')} />
		</IntakeStep>
	);
}
