import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import SwitchRow from '@/components/ui/switch-row';
import { VALID_CYCLE_RANGE } from '@/constants/cycle';
import { getPeriodRange } from '@/lib/cycle/deriveCycles';
import { hasValidLength } from '@/lib/cycle/summarizeCycles';
import { formatDateRange, formatMediumDate } from '@/lib/formatDates';
import { setCycleExcluded } from '@/store/settingsActions';
import { selectSettings } from '@/store/settingsSlice';

/** @param {{ cycle: import('@/lib/cycle/deriveCycles').Cycle }} props */
export default function CycleHistoryItem({ cycle }) {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();
	const { excludedCycleStartDates } = useSelector(selectSettings);
	const isOpen = cycle.length === null;

	return (
		<ListGroup title={formatMediumDate(cycle.startDate)}>
			<ListRow
				title={
					isOpen
						? t('insights.history.current')
						: t('insights.history.length', { length: cycle.length })
				}
				subtitle={t('insights.history.period', { range: formatDateRange(getPeriodRange(cycle)) })}
				value={t('common.edit')}
				onPress={() => router.push(`/period?startDate=${cycle.startDate}`)}
			/>
			{isOpen || hasValidLength(cycle) ? (
				<SwitchRow
					title={t('insights.history.include')}
					isOn={!excludedCycleStartDates.includes(cycle.startDate)}
					onChange={(isOn) => dispatch(setCycleExcluded(cycle.startDate, !isOn))}
				/>
			) : (
				<ListRow
					title={t('insights.lengths.excluded')}
					subtitle={t('insights.history.outOfRange', VALID_CYCLE_RANGE)}
				/>
			)}
		</ListGroup>
	);
}
