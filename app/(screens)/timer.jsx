import { useSelector } from 'react-redux';

import TimerCountdown from '@/components/timer/TimerCountdown';
import TimerSetup from '@/components/timer/TimerSetup';
import { selectRunningTimer } from '@/store/timersSlice';

export default function TimerScreen() {
	const timer = useSelector(selectRunningTimer);
	return timer ? <TimerCountdown timer={timer} /> : <TimerSetup />;
}
