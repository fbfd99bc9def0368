import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import MonthCalendar from '@/components/calendar/MonthCalendar';
import OnboardingStep from '@/components/onboarding/OnboardingStep';
import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { useToday } from '@/hooks/useToday';
import { deriveCycles, getPeriodRange } from '@/lib/cycle/deriveCycles';
import { isDateInRange } from '@/lib/dates';
import { formatMediumDate } from '@/lib/formatDates';
import { selectDayLogs } from '@/store/dayLogsSlice';

export default function PeriodSetupScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const today = useToday();
	const importedLogs = useSelector(selectDayLogs).filter(
		({ source, isPeriod }) => source === 'import' && isPeriod,
	);
	const importedDates = new Set(importedLogs.map(({ date }) => date));
	const importedCycles = deriveCycles(importedLogs);
	const lastImportedStartDate = importedCycles.at(-1)?.startDate;
	const [visibleDate, setVisibleDate] = useState(null);
	const { field } = useController({ name: 'periodStartDates' });
	const periodLength = useWatch({ name: 'avgPeriodLen' });
	const isNewToPeriods = useWatch({ name: 'isNewToPeriods' });
	const periods = field.value.map((startDate) => getPeriodRange({ startDate, periodLength }));
	const isPeriodDay = (date) =>
		date <= today && periods.some((period) => isDateInRange(date, period));

	function togglePeriod(date) {
		if (isPeriodDay(date)) {
			field.onChange(
				periods.filter((period) => !isDateInRange(date, period)).map((period) => period.startDate),
			);
		} else if (!importedDates.has(date)) {
			// A new period replaces one that it overlaps, which corrects a start that was a day late.
			const newPeriod = getPeriodRange({ startDate: date, periodLength });
			field.onChange([
				...field.value.filter((startDate) => !isDateInRange(startDate, newPeriod)),
				date,
			]);
		}
	}

	const skipKey = isNewToPeriods
		? 'onboarding.periods.unknownOrNone'
		: 'onboarding.periods.unknown';
	const hasPeriods = periods.length > 0 || importedCycles.length > 0;
	return (
		<OnboardingStep
			step="periods"
			footer={
				<>
					<Button
						variant={hasPeriods ? 'primary' : 'secondary'}
						label={t(hasPeriods ? 'common.continue' : skipKey)}
						onPress={() => router.push('/setup/categories')}
					/>
					<Button
						variant="ghost"
						icon="download-outline"
						label={t('transfer.link.title')}
						onPress={() => router.push('/import')}
					/>
				</>
			}
		>
			{importedCycles.length > 0 && (
				<Notice
					tone="fertile"
					icon="checkmark-circle"
					title={t('transfer.setup.imported', { count: importedCycles.length })}
					message={t('transfer.setup.latest', { date: formatMediumDate(lastImportedStartDate) })}
				/>
			)}
			<MonthCalendar
				visibleDate={visibleDate ?? lastImportedStartDate ?? today}
				onVisibleDateChange={setVisibleDate}
				getStates={(date) => (isPeriodDay(date) || importedDates.has(date) ? ['period'] : [])}
				maxDate={today}
				onDayPress={togglePeriod}
			/>
			{periods.length > 0 && (
				<Notice
					title={t('onboarding.periods.count', { count: periods.length })}
					message={t('onboarding.periods.addMore')}
				/>
			)}
		</OnboardingStep>
	);
}
