import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';

import StackLayout from '@/components/layout/StackLayout';
import { setupSchema } from '@/schemas/setup';
import { selectSettings } from '@/store/settingsSlice';

/** One form across the steps of Setup. Nothing is saved until the last step. */
export default function SetupLayout() {
	const { avgCycleLen, avgPeriodLen, trackedCategories } = useSelector(selectSettings);
	const form = useForm({
		resolver: zodResolver(setupSchema),
		defaultValues: {
			isNewToPeriods: false,
			avgCycleLen,
			avgPeriodLen,
			periodStartDates: [],
			trackedCategories,
		},
	});

	return (
		<FormProvider {...form}>
			<StackLayout />
		</FormProvider>
	);
}
