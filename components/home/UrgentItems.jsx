import { useSelector } from 'react-redux';

import DoseAlert from '@/components/birthControl/DoseAlert';
import OverdueTimerNotice from '@/components/timer/OverdueTimerNotice';
import { useMethodSummaries } from '@/hooks/reminders/useMethodSummaries';
import { selectRunningTimer } from '@/store/timersSlice';

/** What cannot wait: an overdue timer, and late or missed doses. */
export default function UrgentItems() {
	const timer = useSelector(selectRunningTimer);
	const summaries = useMethodSummaries();

	return (
		<>
			{timer && <OverdueTimerNotice timer={timer} />}
			{summaries.map((summary) => (
				<DoseAlert key={summary.method.id} summary={summary} isDismissible />
			))}
		</>
	);
}
