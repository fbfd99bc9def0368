import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { useTimerProgress } from '@/hooks/reminders/useTimerProgress';
import { getDurationLabel } from '@/locales/getDurationLabel';

import TimerButtons from './TimerButtons';

/**
 * The timer on Home once it is past its limit.
 *
 * @param {{ timer: import('@/store/timersSlice').ProductTimer }} props
 */
export default function OverdueTimerNotice({ timer }) {
	const { t } = useTranslation();
	const router = useRouter();
	const { phase, remainingMs } = useTimerProgress(timer);
	if (phase !== 'overdue') return null;

	return (
		<Notice
			tone="danger"
			icon="timer"
			title={t('timer.headline.overdue', { product: timer.product })}
			message={t('timer.exceeded', { duration: getDurationLabel(remainingMs) })}
		>
			<TimerButtons timer={timer} isOverdue />
			<Button
				variant="surface"
				label={t('timer.toxicShock.title')}
				onPress={() => router.push('/timer')}
			/>
		</Notice>
	);
}
