import { addMonths, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import Button from '@/components/ui/button';
import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { useToday } from '@/hooks/useToday';
import { getMonthRange, isDateInRange, toDateString } from '@/lib/dates';
import { formatMonth } from '@/lib/formatDates';

import CalendarDay, { CalendarDayContext } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };
const SWIPE_THRESHOLD = 30;

function WeekdayHeader() {
	const { t } = useTranslation();
	return (
		<View aria-hidden className="flex-row pb-1">
			{t('calendar.weekdays', { returnObjects: true }).map((weekday) => (
				<Text
					key={weekday}
					variant="caption"
					numberOfLines={1}
					maxFontSizeMultiplier={1.4}
					className="flex-1 text-center font-medium"
				>
					{weekday}
				</Text>
			))}
		</View>
	);
}

/**
 * One month as a grid, with buttons and swipes that change the month.
 *
 * @param {object} props
 * @param {string} props.visibleDate Any date in the month to show.
 * @param {(date: string) => void} props.onVisibleDateChange
 * @param {(date: string) => import('./DayMark').MarkState[]} props.getStates
 * @param {(date: string) => void} [props.onDayPress] Omit it for a read-only calendar.
 * @param {string} [props.minDate] Earlier days cannot be pressed.
 * @param {string} [props.maxDate] Later days cannot be pressed.
 * @param {boolean} [props.hasYearButtons]
 * @param {import('react').ReactNode} [props.children] Shown below the grid.
 */
export default function MonthCalendar({
	visibleDate,
	onVisibleDateChange,
	hasYearButtons = false,
	children,
	...dayOptions
}) {
	const { t } = useTranslation();
	const today = useToday();
	const monthRange = getMonthRange(visibleDate);

	function shiftMonth(monthCount) {
		const date = toDateString(addMonths(parseISO(monthRange.startDate), monthCount));
		onVisibleDateChange(date);
		AccessibilityInfo.announceForAccessibility(formatMonth(date));
	}

	const swipeGesture = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
		.onEnd(({ translationX }) => shiftMonth(translationX < 0 ? 1 : -1));

	return (
		<View className="rounded-2xl bg-card px-2 pb-2 pt-1">
			<View className="min-h-12 flex-row items-center">
				<Text variant="heading" className="flex-1 pl-2">
					{formatMonth(visibleDate)}
				</Text>
				{!hasYearButtons && !isDateInRange(today, monthRange) && (
					<Button
						variant="ghost"
						className="px-2"
						label={t('common.today')}
						onPress={() => onVisibleDateChange(today)}
					/>
				)}
				{hasYearButtons && (
					<IconButton
						icon="play-back"
						label={t('calendar.previousYear')}
						onPress={() => shiftMonth(-12)}
					/>
				)}
				<IconButton
					icon="chevron-back"
					label={t('calendar.previousMonth')}
					onPress={() => shiftMonth(-1)}
				/>
				<IconButton
					icon="chevron-forward"
					label={t('calendar.nextMonth')}
					onPress={() => shiftMonth(1)}
				/>
				{hasYearButtons && (
					<IconButton
						icon="play-forward"
						label={t('calendar.nextYear')}
						onPress={() => shiftMonth(12)}
					/>
				)}
			</View>
			<GestureDetector gesture={swipeGesture} touchAction="pan-y">
				<View collapsable={false}>
					<CalendarDayContext value={{ ...dayOptions, today }}>
						<Calendar
							key={monthRange.startDate}
							current={monthRange.startDate}
							hideExtraDays
							customHeader={WeekdayHeader}
							dayComponent={CalendarDay}
							theme={CALENDAR_THEME}
							style={CALENDAR_STYLE}
						/>
					</CalendarDayContext>
				</View>
			</GestureDetector>
			{children}
		</View>
	);
}
