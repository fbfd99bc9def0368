import { Fragment } from 'react';
import { useSelector } from 'react-redux';

import DueDoseCard from '@/components/birthControl/DueDoseCard';
import TimeZoneNotice from '@/components/birthControl/TimeZoneNotice';
import DueReminderList from '@/components/reminders/DueReminderList';
import PermissionNotice from '@/components/reminders/PermissionNotice';
import RunningTimerCard from '@/components/timer/RunningTimerCard';
import { useMethodSummaries } from '@/hooks/reminders/useMethodSummaries';
import { useToday } from '@/hooks/useToday';
import { selectNotificationPermission } from '@/store/notificationStatusSlice';
import { selectIsPermissionNeeded } from '@/store/selectors/notifications';
import { selectRunningTimer } from '@/store/timersSlice';

/** The running timer, today's doses and, without notification permission, the due reminders. */
export default function DueItems() {
	const today = useToday();
	const timer = useSelector(selectRunningTimer);
	const summaries = useMethodSummaries();
	const permission = useSelector(selectNotificationPermission);
	const isPermissionNeeded = useSelector((state) => selectIsPermissionNeeded(state, today));

	return (
		<>
			{timer && <RunningTimerCard timer={timer} />}
			{summaries.map((summary) => (
				<Fragment key={summary.method.id}>
					<DueDoseCard summary={summary} />
					{summary.method.type === 'pill' && <TimeZoneNotice summary={summary} />}
				</Fragment>
			))}
			{isPermissionNeeded && <PermissionNotice />}
			{['denied', 'undetermined'].includes(permission) && <DueReminderList />}
		</>
	);
}
