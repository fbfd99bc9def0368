import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Badge from '@/components/ui/badge';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import OverflowMenu from '@/components/ui/overflow-menu';
import { useConfirm } from '@/context/ConfirmContext';
import { useTimeZone } from '@/hooks/useTimeZone';
import { formatZonedDateTime } from '@/lib/formatZonedTimes';
import { getTimerProgress } from '@/lib/timer/timerProgress';
import { getDurationLabel } from '@/locales/getDurationLabel';
import { deleteTimer } from '@/store/timerActions';

/** @param {{ timer: import('@/store/timersSlice').ProductTimer }} props A finished timer. */
function TimerHistoryItem({ timer }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const timeZone = useTimeZone();
	const startedAt = Date.parse(timer.startedAt);
	const endedAt = Date.parse(timer.endedAt);
	const start = formatZonedDateTime(startedAt, timeZone);
	const duration = getDurationLabel(endedAt - startedAt);

	async function handleDelete() {
		const isConfirmed = await confirm({
			title: t('timer.history.deleteTitle'),
			message: t('timer.history.deleteMessage'),
			confirmLabel: t('common.delete'),
			isDestructive: true,
		});
		if (isConfirmed) dispatch(deleteTimer(timer.id));
	}

	const menuItems = [
		{
			label: t('common.delete'),
			icon: 'trash-outline',
			isDestructive: true,
			onPress: handleDelete,
		},
	];
	return (
		<ListGroup>
			<ListRow
				title={t('timer.history.item', { product: timer.product, duration })}
				subtitle={start}
				accessory={
					<>
						{getTimerProgress(timer, endedAt).phase === 'overdue' && (
							<Badge tone="danger" label={t('timer.history.overLimit')} />
						)}
						<OverflowMenu label={t('timer.history.menu', { start })} items={menuItems} />
					</>
				}
			/>
		</ListGroup>
	);
}

// The list around it renders every second while a timer runs.
export default memo(TimerHistoryItem);
