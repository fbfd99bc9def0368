import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import DateField from '@/components/forms/DateField';
import EditorSheet from '@/components/forms/EditorSheet';
import TimeField from '@/components/forms/TimeField';
import { useNow } from '@/hooks/useNow';
import { useTimeZone } from '@/hooks/useTimeZone';
import { shiftDate } from '@/lib/dates';
import { toZonedDateTime } from '@/lib/timeZones';
import { createTimerSchema } from '@/schemas/timer';
import { updateRunningTimer } from '@/store/timerActions';

import LimitStepper from './LimitStepper';

const MAX_BACKDATE_DAYS = 7;

/** @param {{ timer: import('@/store/timersSlice').ProductTimer }} props The running timer. */
export default function TimerEditor({ timer: { product, startedAt, limitHours } }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const timeZone = useTimeZone();
	const today = toZonedDateTime(useNow(), timeZone).date;
	const form = useForm({
		resolver: zodResolver(createTimerSchema(product, timeZone)),
		defaultValues: { ...toZonedDateTime(Date.parse(startedAt), timeZone), limitHours },
	});
	const { field: limitField } = useController({ control: form.control, name: 'limitHours' });

	return (
		<EditorSheet
			title={t('timer.edit.title')}
			form={form}
			onSave={(changes) => dispatch(updateRunningTimer(changes))}
		>
			<DateField
				name="date"
				label={t('timer.edit.date')}
				minDate={shiftDate(today, -MAX_BACKDATE_DAYS)}
				maxDate={today}
			/>
			<TimeField name="time" label={t('timer.edit.time')} />
			<LimitStepper
				product={product}
				limitHours={limitField.value}
				onChange={limitField.onChange}
			/>
		</EditorSheet>
	);
}
