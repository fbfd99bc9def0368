import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { useServices } from '@/context/ServicesProvider';
import { selectNotificationPermission } from '@/store/notificationStatusSlice';
import { openAlarmSettings } from '@/store/reminderActions';
import { selectReminderSettings } from '@/store/reminderSettingsSlice';

/** No API reports whether Android allows exact alarms, so this shows until the setting is opened. */
export default function ExactAlarmNotice() {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { notifications } = useServices();
	const permission = useSelector(selectNotificationPermission);
	const { hasOpenedAlarmSettings } = useSelector(selectReminderSettings);
	if (!notifications.hasAlarmSettings || hasOpenedAlarmSettings || permission !== 'granted') {
		return null;
	}

	return (
		<Notice
			tone="warning"
			icon="alarm"
			title={t('reminders.alarms.title')}
			message={t('reminders.alarms.message')}
		>
			<Button
				variant="surface"
				label={t('reminders.alarms.action')}
				onPress={() => dispatch(openAlarmSettings())}
			/>
		</Notice>
	);
}
