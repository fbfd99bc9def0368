import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import PeriodRangeField from '@/components/calendar/PeriodRangeField';
import EditorSheet from '@/components/forms/EditorSheet';
import { useConfirm } from '@/context/ConfirmContext';
import { getPeriodRange } from '@/lib/cycle/deriveCycles';
import { isDateString } from '@/lib/dates';
import { periodSchema } from '@/schemas/period';
import { removePeriod, savePeriod } from '@/store/dayLogActions';
import { selectCycles } from '@/store/selectors/cycles';

/** Edits the period that begins on the `startDate` parameter, or adds one near `visibleDate`. */
export default function PeriodSheet() {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const { startDate, visibleDate = startDate } = useLocalSearchParams();
	const cycle = useSelector(selectCycles).find((item) => item.startDate === startDate);
	const [storedRange] = useState(cycle && getPeriodRange(cycle));
	const form = useForm({
		resolver: zodResolver(periodSchema),
		defaultValues: { range: storedRange ?? null },
	});

	async function handleDelete() {
		const isConfirmed = await confirm({
			title: t('calendar.period.removeTitle'),
			message: t('calendar.period.removeMessage'),
			confirmLabel: t('common.remove'),
			isDestructive: true,
		});
		if (isConfirmed) dispatch(removePeriod(storedRange));
		return isConfirmed;
	}

	return (
		<EditorSheet
			title={t(storedRange ? 'calendar.period.editTitle' : 'calendar.period.addTitle')}
			form={form}
			onSave={({ range }) => dispatch(savePeriod(range, storedRange))}
			onDelete={storedRange && handleDelete}
			deleteLabel={t('calendar.period.remove')}
		>
			<PeriodRangeField
				initialDate={isDateString(visibleDate) ? visibleDate : undefined}
				storedRange={storedRange}
			/>
		</EditorSheet>
	);
}
