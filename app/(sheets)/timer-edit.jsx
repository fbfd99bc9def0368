import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Sheet from '@/components/layout/Sheet';
import TimerEditor from '@/components/timer/TimerEditor';
import EmptyState from '@/components/ui/empty-state';
import { selectRunningTimer } from '@/store/timersSlice';

export default function TimerEditSheet() {
	const { t } = useTranslation();
	const timer = useSelector(selectRunningTimer);
	if (timer) return <TimerEditor key={timer.id} timer={timer} />;

	return (
		<Sheet title={t('timer.edit.title')}>
			<EmptyState
				icon="timer"
				title={t('timer.edit.missingTitle')}
				message={t('timer.edit.missingMessage')}
			/>
		</Sheet>
	);
}
