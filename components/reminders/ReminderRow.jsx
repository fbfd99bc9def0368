import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import StepperRow from '@/components/ui/stepper-row';
import SwitchRow from '@/components/ui/switch-row';
import TimeRow from '@/components/ui/time-row';
import { LEAD_DAYS_RANGE } from '@/constants/reminders';
import { saveReminder } from '@/store/reminderActions';
import { selectUnavailableReasons } from '@/store/selectors/reminders';

import { REMINDER_ICONS } from './reminderIcons';

/**
 * A reminder's switch and, while it is on, its options.
 *
 * @param {{ reminder: import('@/store/remindersSlice').Reminder }} props
 */
export default function ReminderRow({ reminder }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const unavailableReason = useSelector(selectUnavailableReasons)[reminder.id];
	const isAvailable = unavailableReason === null;
	const isOn = reminder.enabled && isAvailable;
	const name = t(`reminders.names.${reminder.id}`);
	const saveChanges = (changes) => dispatch(saveReminder({ ...reminder, ...changes }));

	return (
		<View>
			<SwitchRow
				{...REMINDER_ICONS[reminder.id]}
				title={name}
				subtitle={isAvailable ? undefined : t(`reminders.unavailable.${unavailableReason}`)}
				isOn={isOn}
				disabled={!isAvailable}
				onChange={(enabled) => saveChanges({ enabled })}
			/>
			{isOn && (
				<View className="pl-12">
					{reminder.leadDays !== null && (
						<StepperRow
							title={t('reminders.leadDays')}
							value={reminder.leadDays}
							range={LEAD_DAYS_RANGE}
							onChange={(leadDays) => saveChanges({ leadDays })}
						/>
					)}
					<TimeRow
						title={t('reminders.time')}
						label={t('reminders.timeLabel', { name })}
						time={reminder.time}
						onChange={(time) => saveChanges({ time })}
					/>
				</View>
			)}
		</View>
	);
}
