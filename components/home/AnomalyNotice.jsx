import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { shiftDate } from '@/lib/dates';
import { formatDateRange, formatShortDate } from '@/lib/formatDates';
import { addPeriodDays, convertPeriodToSpotting } from '@/store/dayLogActions';
import { confirmCycle } from '@/store/preferencesSlice';
import { selectCycleAnomaly } from '@/store/selectors/cycles';
import { setCycleExcluded } from '@/store/settingsActions';

function ShortCycleActions({ anomaly: { gapRange, nextPeriodRange } }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	return (
		<>
			<Button
				variant="surface"
				label={t('home.anomaly.short.fill', { range: formatDateRange(gapRange) })}
				onPress={() => dispatch(addPeriodDays(gapRange))}
			/>
			<Button
				variant="surface"
				label={t('home.anomaly.short.spotting', { range: formatDateRange(nextPeriodRange) })}
				onPress={() => dispatch(convertPeriodToSpotting(nextPeriodRange))}
			/>
		</>
	);
}

function LongCycleActions({ cycle }) {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();
	const middleDate = shiftDate(cycle.startDate, Math.floor(cycle.length / 2));
	return (
		<>
			<Button
				variant="surface"
				label={t('home.anomaly.long.add')}
				onPress={() => router.push(`/period?visibleDate=${middleDate}`)}
			/>
			<Button
				variant="surface"
				label={t('home.anomaly.long.exclude')}
				onPress={() => dispatch(setCycleExcluded(cycle.startDate, true))}
			/>
		</>
	);
}

/** Asks once about a cycle that looks like a logging mistake. */
export default function AnomalyNotice() {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const anomaly = useSelector(selectCycleAnomaly);
	if (!anomaly) return null;

	const { type, cycle } = anomaly;
	return (
		<Notice
			icon="help-circle"
			title={t(`home.anomaly.${type}.title`)}
			message={t(`home.anomaly.${type}.message`, {
				length: cycle.length,
				date: formatShortDate(cycle.startDate),
			})}
		>
			{type === 'short' ? (
				<ShortCycleActions anomaly={anomaly} />
			) : (
				<LongCycleActions cycle={cycle} />
			)}
			<Button
				variant="ghost"
				label={t('home.anomaly.confirm')}
				onPress={() => dispatch(confirmCycle(cycle.startDate))}
			/>
		</Notice>
	);
}
