import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ItemList from '@/components/layout/ItemList';
import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { useCheckDose } from '@/hooks/reminders/useCheckDose';
import { useNow } from '@/hooks/useNow';
import { useTimeZone } from '@/hooks/useTimeZone';
import { formatMediumDate } from '@/lib/formatDates';
import { formatZonedDateTime } from '@/lib/formatZonedTimes';
import { undoDose } from '@/store/doseActions';
import { selectDoseHistory } from '@/store/selectors/birthControl';

function TakenDoseRow({ dose }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const timeZone = useTimeZone();
	const date = formatMediumDate(dose.dueDate);
	const when = dose.takenAt && formatZonedDateTime(Date.parse(dose.takenAt), timeZone);

	return (
		<ListRow
			icon="checkmark"
			tone="fertile"
			title={date}
			subtitle={when ? t('birthControl.history.checkedAt', { when }) : t('birthControl.taken')}
			accessory={
				<Button
					variant="ghost"
					className="px-1"
					label={t('birthControl.undo')}
					aria-label={`${t('birthControl.undo')}, ${date}`}
					onPress={() => dispatch(undoDose(dose))}
				/>
			}
		/>
	);
}

function MissedDoseRow({ method, dose }) {
	const { t } = useTranslation();
	const checkDose = useCheckDose(method);
	const checkLabel = t(
		method.type === 'pill' ? 'birthControl.missed.check' : 'birthControl.history.markDone',
	);
	const date = formatMediumDate(dose.dueDate);

	return (
		<ListRow
			icon="close"
			tone="danger"
			title={date}
			subtitle={t('birthControl.history.missed')}
			accessory={
				<Button
					variant="ghost"
					className="px-1"
					label={checkLabel}
					aria-label={`${checkLabel}, ${date}`}
					onPress={() => checkDose(dose)}
				/>
			}
		/>
	);
}

/** @param {{ method: import('@/store/birthControlsSlice').BirthControl }} props */
export default function DoseHistory({ method }) {
	const { t } = useTranslation();
	const now = useNow();
	const doses = useSelector((state) => selectDoseHistory(state, now, method));

	return (
		<ItemList
			data={doses}
			keyExtractor={(dose) => dose.dueDate}
			renderItem={({ item: dose }) => (
				<ListGroup>
					{dose.status === 'taken' ? (
						<TakenDoseRow dose={dose} />
					) : (
						<MissedDoseRow method={method} dose={dose} />
					)}
				</ListGroup>
			)}
			ListEmptyComponent={
				<EmptyState
					icon="list"
					title={t('birthControl.history.emptyTitle')}
					message={t('birthControl.history.emptyMessage')}
				/>
			}
		/>
	);
}
