import { useRouter } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import DueDoseCard from '@/components/birthControl/DueDoseCard';
import TimeZoneNotice from '@/components/birthControl/TimeZoneNotice';
import DueReminderList from '@/components/reminders/DueReminderList';
import PermissionNotice from '@/components/reminders/PermissionNotice';
import RunningTimerCard from '@/components/timer/RunningTimerCard';
import TimerLink from '@/components/timer/TimerLink';
import Button from '@/components/ui/button';
import ListGroup from '@/components/ui/list-group';
import { useMethodSummaries } from '@/hooks/reminders/useMethodSummaries';
import { useToday } from '@/hooks/useToday';
import { selectNotificationPermission } from '@/store/notificationStatusSlice';
import { selectOngoingPeriod } from '@/store/selectors/cycles';
import { selectIsPermissionNeeded } from '@/store/selectors/notifications';
import { selectRunningTimer } from '@/store/timersSlice';

/** The product timer, today's doses and, without notification permission, the due reminders. */
export default function DueItems() {
	const { t } = useTranslation();
	const router = useRouter();
	const today = useToday();
	const timer = useSelector(selectRunningTimer);
	const ongoingPeriod = useSelector((state) => selectOngoingPeriod(state, today));
	const summaries = useMethodSummaries();
	const permission = useSelector(selectNotificationPermission);
	const isPermissionNeeded = useSelector((state) => selectIsPermissionNeeded(state, today));

	return (
		<>
			{timer && <RunningTimerCard timer={timer} />}
			{!timer && ongoingPeriod && (
				<ListGroup>
					<TimerLink />
				</ListGroup>
			)}
			{summaries.map((summary) => (
				<Fragment key={summary.method.id}>
					<DueDoseCard summary={summary} />
					{summary.method.type === 'pill' && <TimeZoneNotice summary={summary} isDismissible />}
				</Fragment>
			))}
			{isPermissionNeeded && (
				<PermissionNotice>
					<Button
						variant="surface"
						label={t('reminders.choose')}
						onPress={() => router.push('/reminders')}
					/>
				</PermissionNotice>
			)}
			{['denied', 'undetermined'].includes(permission) && <DueReminderList />}
		</>
	);
}
