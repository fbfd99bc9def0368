import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CalendarLegend from '@/components/calendar/CalendarLegend';
import MonthCalendar from '@/components/calendar/MonthCalendar';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import { useToday } from '@/hooks/useToday';
import { getMonthRange, isDateInRange } from '@/lib/dates';
import { formatLongDate, formatMonth } from '@/lib/formatDates';
import { getDatesByState } from '@/lib/sharing/sharedCalendar';

import UpcomingDates from './UpcomingDates';

function MoodList({ moods, visibleDate }) {
	const { t } = useTranslation();
	const monthRange = getMonthRange(visibleDate);
	const monthMoods = moods.filter(({ date }) => isDateInRange(date, monthRange)).reverse();
	return (
		<ListGroup title={t('sharing.viewer.moodsIn', { month: formatMonth(visibleDate) })}>
			{monthMoods.map(({ date, mood }) => (
				<ListRow key={date} title={formatLongDate(date)} value={t(`dayLog.mood.${mood}`)} />
			))}
			{monthMoods.length === 0 && <ListRow title={t('sharing.viewer.noMoods')} />}
		</ListGroup>
	);
}

/**
 * Another person's calendar, read-only.
 *
 * @param {{ calendar: import('@/lib/sharing/sharedCalendar').SharedCalendar }} props
 */
export default function SharedCalendar({ calendar }) {
	const { t } = useTranslation();
	const today = useToday();
	const [visibleDate, setVisibleDate] = useState(today);
	const datesByState = getDatesByState(calendar);
	const states = Object.keys(datesByState);

	return (
		<>
			<MonthCalendar
				visibleDate={visibleDate}
				onVisibleDateChange={setVisibleDate}
				getStates={(date) => states.filter((state) => datesByState[state].includes(date))}
			>
				<CalendarLegend states={states} />
				{calendar.fertile && (
					<Text variant="caption" className="px-2 pb-2">
						{t('calendar.notBirthControl')}
					</Text>
				)}
			</MonthCalendar>
			<UpcomingDates calendar={calendar} />
			{calendar.moods && <MoodList moods={calendar.moods} visibleDate={visibleDate} />}
		</>
	);
}
