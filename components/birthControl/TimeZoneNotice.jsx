import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { useNow } from '@/hooks/useNow';
import { useTimeZone } from '@/hooks/useTimeZone';
import { previewTimeZoneSwitch } from '@/lib/birthControl/timeZoneSwitch';
import { formatClockTime, formatTimeZone, formatZonedTime } from '@/lib/formatZonedTimes';
import { getDurationLabel } from '@/locales/getDurationLabel';
import { updateMethod } from '@/store/birthControlActions';
import { selectReminderSettings, updateReminderSettings } from '@/store/reminderSettingsSlice';

import { getMethodName } from './methodText';

/**
 * Offers to move a method to the phone's time zone, and says what that does to the next dose.
 *
 * @param {object} props
 * @param {import('@/lib/birthControl/summarizeMethod').MethodSummary} props.summary
 * @param {boolean} [props.isDismissible] Whether the user can decline the offer for this zone.
 */
export default function TimeZoneNotice({ summary, isDismissible = false }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const now = useNow();
	const timeZone = useTimeZone();
	const preview = previewTimeZoneSwitch(summary, { timeZone, now });
	const { declinedTimeZone } = useSelector(selectReminderSettings);
	if (!preview || (isDismissible && timeZone === declinedTimeZone)) return null;

	const { method, nextDose } = summary;
	const { delayMs, exceedsWindow, isAvailable } = preview;
	const sentences = [
		t('birthControl.zone.current', {
			name: getMethodName(method),
			zone: formatTimeZone(method.timeZone),
			time: formatZonedTime(nextDose.dueAt, timeZone),
		}),
		t(delayMs > 0 ? 'birthControl.zone.later' : 'birthControl.zone.earlier', {
			time: formatClockTime(method.reminderTime),
			duration: getDurationLabel(delayMs),
		}),
		exceedsWindow && t('birthControl.zone.exceedsWindow'),
		!isAvailable && t('birthControl.zone.unavailable'),
	];

	return (
		<Notice
			tone={exceedsWindow ? 'warning' : 'primary'}
			icon="airplane"
			title={t('birthControl.zone.title')}
			message={sentences.filter(Boolean).join(' ')}
		>
			{isAvailable && (
				<Button
					variant="surface"
					label={t('birthControl.zone.action')}
					onPress={() => dispatch(updateMethod(method.id, { timeZone }))}
				/>
			)}
			{isDismissible && (
				<Button
					variant="surface"
					label={t('birthControl.zone.decline')}
					onPress={() => dispatch(updateReminderSettings({ declinedTimeZone: timeZone }))}
				/>
			)}
		</Notice>
	);
}
