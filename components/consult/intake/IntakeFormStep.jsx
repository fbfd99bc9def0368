import { useRouter } from 'expo-router';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';

import IntakeStep from './IntakeStep';

/**
 * A step that continues once its form is valid.
 *
 * @param {object} props
 * @param {string} props.step
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {(values: object) => string} props.getNextStep Receives the schema's output.
 * @param {import('react').ReactNode} props.children
 */
export default function IntakeFormStep({ step, form, getNextStep, children }) {
	const { t } = useTranslation();
	const router = useRouter();
	const errorCount = Object.keys(useFormState({ control: form.control }).errors).length;
	const submitStep = form.handleSubmit((values) =>
		router.navigate(`/consult/new/${getNextStep(values)}`),
	);

	return (
		<IntakeStep
			step={step}
			errorMessage={errorCount > 0 ? t(`consult.steps.${step}.error`, { count: errorCount }) : null}
			footer={<Button label={t('common.continue')} onPress={submitStep} />}
		>
			<FormProvider {...form}>{children}</FormProvider>
		</IntakeStep>
	);
}
