import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Field from '@/components/forms/Field';
import Card from '@/components/ui/card';
import { useToday } from '@/hooks/useToday';
import { getPeriodRange } from '@/lib/cycle/deriveCycles';
import { countDaysBetween, getMonthRange, isDateInRange } from '@/lib/dates';
import { sliceDayLogs } from '@/lib/dayLogs';
import { formatDateRange } from '@/lib/formatDates';
import { selectDayLogs } from '@/store/dayLogsSlice';
import { selectCycleSummary } from '@/store/selectors/cycles';

import MonthCalendar from './MonthCalendar';

/**
 * Edits the form's `range`. The first tap sets the start and suggests the usual length; the second
 * sets the end.
 *
 * @param {{ initialDate?: string, storedRange?: import('@/lib/dates').DateRange }} props
 */
export default function PeriodRangeField({ initialDate, storedRange }) {
	const { t } = useTranslation();
	const today = useToday();
	const dayLogs = useSelector(selectDayLogs);
	const { averagePeriodLength } = useSelector(selectCycleSummary);
	const { field, fieldState } = useController({ name: 'range' });
	const [visibleDate, setVisibleDate] = useState(initialDate ?? today);
	const [isPickingEnd, setIsPickingEnd] = useState(false);
	const range = field.value;
	const monthLogs = sliceDayLogs(dayLogs, getMonthRange(visibleDate));

	function handleDayPress(date) {
		const isEnd = isPickingEnd && date >= range.startDate;
		if (isEnd) {
			field.onChange({ ...range, endDate: date });
		} else {
			const { endDate } = getPeriodRange({ startDate: date, periodLength: averagePeriodLength });
			field.onChange({ startDate: date, endDate: endDate < today ? endDate : today });
		}
		setIsPickingEnd(!isEnd);
	}

	function getStates(date) {
		if (range && isDateInRange(date, range)) return ['selected'];
		if (storedRange && isDateInRange(date, storedRange)) return [];
		return monthLogs.some((dayLog) => dayLog.date === date && dayLog.isPeriod) ? ['period'] : [];
	}

	const summary = range
		? t('calendar.period.summary', {
				range: formatDateRange(range),
				count: countDaysBetween(range.startDate, range.endDate) + 1,
			})
		: t('calendar.period.question');

	return (
		<>
			<Card
				title={summary}
				subtitle={t(isPickingEnd ? 'calendar.period.pickEnd' : 'calendar.period.pickStart')}
			/>
			<Field error={fieldState.error}>
				<MonthCalendar
					visibleDate={visibleDate}
					onVisibleDateChange={setVisibleDate}
					getStates={getStates}
					maxDate={today}
					onDayPress={handleDayPress}
				/>
			</Field>
		</>
	);
}
