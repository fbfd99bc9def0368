import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ConsultButton from '@/components/consult/ConsultButton';
import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { useToday } from '@/hooks/useToday';
import { formatShortDate } from '@/lib/formatDates';
import { selectPrediction } from '@/store/selectors/cycles';
import { selectIsTracked, updateSettings } from '@/store/settingsSlice';

/** Advice on an overdue period, and the offer to follow an ovulation sign. */
export default function PredictionNotices() {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const today = useToday();
	const prediction = useSelector((state) => selectPrediction(state, today));
	const isTestRelevant = useSelector(
		(state) => selectIsTracked(state, 'sex') || selectIsTracked(state, 'fertility'),
	);
	if (!prediction) return null;

	const { status, adjustedStartDate, expectedStartDate } = prediction;
	return (
		<>
			{status === 'overdue' && (
				<Notice
					tone="warning"
					icon="time"
					title={t('home.overdue.title')}
					message={t(isTestRelevant ? 'home.overdue.messageWithTest' : 'home.overdue.message')}
				>
					<ConsultButton variant="surface" />
				</Notice>
			)}
			{adjustedStartDate !== null && adjustedStartDate !== expectedStartDate && (
				<Notice
					tone="fertile"
					icon="thermometer"
					title={t('home.sign.title', { date: formatShortDate(adjustedStartDate) })}
					message={t('home.sign.message', { date: formatShortDate(expectedStartDate) })}
				>
					<Button
						variant="surface"
						label={t('home.sign.action')}
						onPress={() => dispatch(updateSettings({ useOvulationSigns: true }))}
					/>
				</Notice>
			)}
		</>
	);
}
