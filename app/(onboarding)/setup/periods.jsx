import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import MonthCalendar from '@/components/calendar/MonthCalendar';
import StepScreen from '@/components/onboarding/StepScreen';
import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { useToday } from '@/hooks/useToday';
import { getPeriodRange } from '@/lib/cycle/deriveCycles';
import { isDateInRange } from '@/lib/dates';

export default function PeriodSetupScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const today = useToday();
	const [visibleDate, setVisibleDate] = useState(today);
	const { field } = useController({ name: 'periodStartDates' });
	const periodLength = useWatch({ name: 'avgPeriodLen' });
	const periods = field.value.map((startDate) => getPeriodRange({ startDate, periodLength }));
	const isPeriodDay = (date) =>
		date <= today && periods.some((period) => isDateInRange(date, period));

	function togglePeriod(date) {
		if (isPeriodDay(date)) {
			field.onChange(
				periods.filter((period) => !isDateInRange(date, period)).map((period) => period.startDate),
			);
		} else {
			// A new period replaces one that it overlaps, which corrects a start that was a day late.
			const newPeriod = getPeriodRange({ startDate: date, periodLength });
			field.onChange([
				...field.value.filter((startDate) => !isDateInRange(startDate, newPeriod)),
				date,
			]);
		}
	}

	const hasPeriods = periods.length > 0;
	return (
		<StepScreen
			step="periods"
			footer={
				<Button
					variant={hasPeriods ? 'primary' : 'secondary'}
					label={t(hasPeriods ? 'common.continue' : 'onboarding.periods.unknown')}
					onPress={() => router.push('/setup/categories')}
				/>
			}
		>
			<MonthCalendar
				visibleDate={visibleDate}
				onVisibleDateChange={setVisibleDate}
				getStates={(date) => (isPeriodDay(date) ? ['period'] : [])}
				maxDate={today}
				onDayPress={togglePeriod}
			/>
			{hasPeriods && (
				<Notice
					title={t('onboarding.periods.count', { count: periods.length })}
					message={t('onboarding.periods.addMore')}
				/>
			)}
		</StepScreen>
	);
}
