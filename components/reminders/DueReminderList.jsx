import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { useNow } from '@/hooks/useNow';
import { useTimeZone } from '@/hooks/useTimeZone';
import { useToday } from '@/hooks/useToday';
import { toZonedDateTime } from '@/lib/timeZones';
import { getDetailedMessage } from '@/locales/getNotificationBody';
import { selectDueReminders } from '@/store/selectors/reminders';

import { REMINDER_ICONS } from './reminderIcons';

/** The cycle and logging reminders that would have been notifications. */
export default function DueReminderList() {
	const { t } = useTranslation();
	const router = useRouter();
	const today = useToday();
	const { time } = toZonedDateTime(useNow(), useTimeZone());
	const dueReminders = useSelector((state) => selectDueReminders(state, today, time));
	if (dueReminders.length === 0) return null;

	return (
		<ListGroup title={t('reminders.due')}>
			{dueReminders.map(({ kind, message }) => (
				<ListRow
					key={message.key}
					{...REMINDER_ICONS[message.key]}
					title={getDetailedMessage(message)}
					onPress={kind === 'log' ? () => router.push(`/log/${today}`) : undefined}
				/>
			))}
		</ListGroup>
	);
}
