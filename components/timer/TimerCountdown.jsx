import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import { useServices } from '@/context/ServicesProvider';
import { useTimerProgress } from '@/hooks/reminders/useTimerProgress';
import { useTimeZone } from '@/hooks/useTimeZone';
import { formatZonedDateTime, formatZonedTime } from '@/lib/formatZonedTimes';
import { mergeClassNames } from '@/lib/mergeClassNames';

import CountdownRing from './CountdownRing';
import TimerButtons from './TimerButtons';
import TimerFrame from './TimerFrame';
import ToxicShockCard from './ToxicShockCard';

/**
 * The timer screen while a timer runs.
 *
 * @param {{ timer: import('@/store/timersSlice').ProductTimer }} props
 */
export default function TimerCountdown({ timer }) {
	const { t } = useTranslation();
	const router = useRouter();
	const { haptics } = useServices();
	const timeZone = useTimeZone();
	const progress = useTimerProgress(timer);
	const { phase, limitAt } = progress;
	const isOverdue = phase === 'overdue';
	const openEditor = () => router.push('/timer-edit');

	useEffect(() => {
		if (phase !== 'running') haptics.playWarning();
	}, [phase, haptics]);

	return (
		<TimerFrame
			className={isOverdue ? 'bg-danger-tint' : undefined}
			footer={<TimerButtons timer={timer} isOverdue={isOverdue} />}
		>
			<CountdownRing progress={progress} />
			<Text
				variant="heading"
				role={isOverdue ? 'alert' : 'heading'}
				className={mergeClassNames('text-center', isOverdue && 'text-danger')}
			>
				{t(`timer.headline.${phase}`, {
					product: timer.product,
					time: formatZonedTime(limitAt, timeZone),
				})}
			</Text>
			{isOverdue && <ToxicShockCard />}
			<ListGroup>
				<ListRow
					title={t('timer.started')}
					value={formatZonedDateTime(Date.parse(timer.startedAt), timeZone)}
					onPress={openEditor}
				/>
				<ListRow
					title={t('timer.limitRow')}
					value={t('timer.duration.hours', { count: timer.limitHours })}
					onPress={openEditor}
				/>
			</ListGroup>
		</TimerFrame>
	);
}
