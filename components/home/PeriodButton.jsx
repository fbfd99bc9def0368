import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useToday } from '@/hooks/useToday';
import { getPeriodRange } from '@/lib/cycle/deriveCycles';
import { endPeriod, startPeriod } from '@/store/dayLogActions';
import { selectDayLog } from '@/store/dayLogsSlice';
import { selectCycles, selectOngoingPeriod } from '@/store/selectors/cycles';

/** Starts or ends a period in one tap, and then offers to edit it. */
export default function PeriodButton() {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();
	const today = useToday();
	const openCycle = useSelector(selectCycles).at(-1);
	const ongoingPeriod = useSelector((state) => selectOngoingPeriod(state, today));
	const todayLog = useSelector((state) => selectDayLog(state, today));

	function handleStart() {
		dispatch(startPeriod(today));
		showToast(t('home.period.startedToast'));
	}

	function handleEnd() {
		dispatch(endPeriod({ startDate: getPeriodRange(openCycle).endDate, endDate: today }));
		showToast(t('home.period.endedToast'));
	}

	function handleEdit() {
		router.push(`/period?startDate=${openCycle.startDate}`);
	}

	function getAction() {
		if (ongoingPeriod && ongoingPeriod.startDate < today)
			return { label: t('home.period.end'), onPress: handleEnd };
		if (todayLog?.isPeriod) return { label: t('home.period.edit'), onPress: handleEdit };
		return { label: t('home.period.start'), onPress: handleStart };
	}

	return <Button variant="period" className="flex-1 px-2" {...getAction()} />;
}
