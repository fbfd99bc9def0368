import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import CalendarLegend from '@/components/calendar/CalendarLegend';
import MonthCalendar from '@/components/calendar/MonthCalendar';
import Button from '@/components/ui/button';
import { useToday } from '@/hooks/useToday';
import { getDayStates } from '@/lib/cycle/dayStates';
import { getMonthRange } from '@/lib/dates';
import { selectCycleTimeline } from '@/store/selectors/cycles';

import FertilityNote from './FertilityNote';

function listLegendStates({ isFertilityVisible, settings }) {
	return [
		'period',
		'predicted',
		...(isFertilityVisible ? ['fertile', 'ovulation'] : []),
		...(settings.trackedCategories.includes('pms') ? ['pms'] : []),
		'logged',
	];
}

/** The user's own calendar. Pressing a day opens its log. */
export default function CycleCalendar() {
	const { t } = useTranslation();
	const router = useRouter();
	const today = useToday();
	const timeline = useSelector((state) => selectCycleTimeline(state, today));
	// Null follows today, so that the month rolls over at midnight.
	const [browsedDate, setBrowsedDate] = useState(null);
	const visibleDate = browsedDate ?? today;
	const statesByDate = getDayStates(timeline, getMonthRange(visibleDate));

	return (
		<>
			<MonthCalendar
				visibleDate={visibleDate}
				onVisibleDateChange={(date) => setBrowsedDate(date === today ? null : date)}
				getStates={(date) => statesByDate[date]}
				maxDate={today}
				onDayPress={(date) => router.push(`/log/${date}`)}
			>
				<CalendarLegend states={listLegendStates(timeline)} />
				<FertilityNote />
			</MonthCalendar>
			<Button
				variant="secondary"
				icon="calendar-outline"
				label={t('home.addPastPeriod')}
				onPress={() => router.push('/period')}
			/>
		</>
	);
}
