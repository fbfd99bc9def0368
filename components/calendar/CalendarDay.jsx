import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { formatLongDate } from '@/lib/formatDates';
import { mergeClassNames } from '@/lib/mergeClassNames';

import DayMark from './DayMark';

/** Carries the props of `MonthCalendar` past the library's memoized day wrapper. */
export const CalendarDayContext = createContext(null);

/** @param {{ date: import('react-native-calendars').DateData }} props */
export default function CalendarDay({ date: { dateString: date, day } }) {
	const { t } = useTranslation();
	const {
		getStates,
		onDayPress,
		minDate = date,
		maxDate = date,
		today,
	} = useContext(CalendarDayContext);
	const states = date === today ? ['today', ...getStates(date)] : getStates(date);
	const isOutOfRange = date < minDate || date > maxDate;
	const spokenParts = [
		formatLongDate(date),
		...states.map((state) => t(`calendar.states.${state}`)),
	];

	return (
		<Pressable
			role="button"
			aria-label={spokenParts.join(', ')}
			disabled={isOutOfRange || !onDayPress}
			onPress={() => onDayPress(date)}
			className={mergeClassNames(
				'items-center self-stretch rounded-xl border pt-0.5 active:opacity-60',
				date === today ? 'border-foreground bg-background' : 'border-transparent',
			)}
		>
			<DayMark states={states} day={day} isMuted={isOutOfRange} />
		</Pressable>
	);
}
