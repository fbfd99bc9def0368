import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import PermissionNotice from '@/components/reminders/PermissionNotice';
import ReminderRow from '@/components/reminders/ReminderRow';
import TimerLink from '@/components/timer/TimerLink';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import SwitchRow from '@/components/ui/switch-row';
import { useServices } from '@/context/ServicesProvider';
import { useIsBirthControlVisible } from '@/hooks/reminders/useIsBirthControlVisible';
import { getNotificationBody } from '@/locales/getNotificationBody';
import { openAlarmSettings } from '@/store/reminderActions';
import { selectReminderSettings, updateReminderSettings } from '@/store/reminderSettingsSlice';
import { selectReminders, selectUnavailableReasons } from '@/store/selectors/reminders';

const PREVIEW_MESSAGES = [{ key: 'period', values: { count: 2 } }];

function renderReminder(reminder) {
	return <ReminderRow key={reminder.id} reminder={reminder} />;
}

export default function RemindersScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();
	const { notifications } = useServices();
	const unavailableReasons = useSelector(selectUnavailableReasons);
	const reminders = useSelector(selectReminders).filter(
		({ id }) => unavailableReasons[id] !== 'untracked',
	);
	const isBirthControlVisible = useIsBirthControlVisible();
	const { isDetailed } = useSelector(selectReminderSettings);

	return (
		<Screen title={t('reminders.title')}>
			<PermissionNotice />
			<ListGroup title={t('reminders.groups.cycle')} footnote={t('reminders.groups.cycleFootnote')}>
				{reminders.filter(({ kind }) => kind !== 'log').map(renderReminder)}
			</ListGroup>
			<ListGroup
				title={t('reminders.groups.logging')}
				footnote={t('reminders.groups.loggingFootnote')}
			>
				{reminders.filter(({ kind }) => kind === 'log').map(renderReminder)}
			</ListGroup>
			<ListGroup
				title={t('reminders.groups.privacy')}
				footnote={t('reminders.preview', {
					text: getNotificationBody(PREVIEW_MESSAGES, isDetailed),
				})}
			>
				<SwitchRow
					icon="eye"
					title={t('reminders.showDetails')}
					isOn={isDetailed}
					onChange={(isOn) => dispatch(updateReminderSettings({ isDetailed: isOn }))}
				/>
			</ListGroup>
			<ListGroup title={t('reminders.groups.other')}>
				{isBirthControlVisible && (
					<ListRow
						icon="shield-checkmark"
						tone="fertile"
						title={t('birthControl.title')}
						subtitle={t('care.birthControl.hint')}
						onPress={() => router.push('/birth-control')}
					/>
				)}
				<TimerLink />
				{notifications.hasAlarmSettings && (
					<ListRow
						icon="alarm"
						tone="warning"
						title={t('reminders.alarms.title')}
						subtitle={t('reminders.alarms.message')}
						onPress={() => dispatch(openAlarmSettings())}
					/>
				)}
			</ListGroup>
		</Screen>
	);
}
