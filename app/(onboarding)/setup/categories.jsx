import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import OnboardingStep from '@/components/onboarding/OnboardingStep';
import TrackedCategoryList from '@/components/settings/TrackedCategoryList';
import Button from '@/components/ui/button';
import { completeSetup } from '@/store/onboardingActions';

export default function CategorySetupScreen() {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { handleSubmit } = useFormContext();
	const { field } = useController({ name: 'trackedCategories' });
	const finishSetup = handleSubmit((answers) => dispatch(completeSetup(answers)));

	return (
		<OnboardingStep
			step="categories"
			footer={<Button label={t('onboarding.categories.finish')} onPress={finishSetup} />}
		>
			<TrackedCategoryList value={field.value} onChange={field.onChange} />
		</OnboardingStep>
	);
}
