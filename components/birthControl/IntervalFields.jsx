import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DateField from '@/components/forms/DateField';
import TextField from '@/components/forms/TextField';
import Card from '@/components/ui/card';
import { DEVICE_TYPES, SCHEDULE_DAYS_RANGE } from '@/constants/birthControl';
import { MIN_LOG_DATE } from '@/constants/dayLog';
import { countDaysBetween, shiftDate } from '@/lib/dates';

/**
 * The last date of an interval method, and its interval or replacement date.
 *
 * @param {{ today: string }} props
 */
export default function IntervalFields({ today }) {
	const { t } = useTranslation();
	const { getValues, getFieldState, setValue } = useFormContext();
	const [type, startDate] = useWatch({ name: ['type', 'startDate'] });
	const isDevice = DEVICE_TYPES.includes(type);

	// The replacement date follows the start date until the user picks one.
	function moveReplacementDate(date, previousDate) {
		if (getFieldState('replacementDate').isTouched) return;
		const dayCount = countDaysBetween(previousDate, date);
		setValue('replacementDate', shiftDate(getValues('replacementDate'), dayCount));
	}

	return (
		<>
			<DateField
				name="startDate"
				label={t(`birthControl.form.startDate.${type}`)}
				minDate={MIN_LOG_DATE}
				maxDate={today}
				hasYearButtons={isDevice}
				onChange={moveReplacementDate}
			/>
			{isDevice ? (
				<DateField
					name="replacementDate"
					label={t('birthControl.form.replacementDate')}
					hint={t(`birthControl.form.replacementHint.${type}`)}
					minDate={shiftDate(startDate, SCHEDULE_DAYS_RANGE.min)}
					maxDate={shiftDate(startDate, SCHEDULE_DAYS_RANGE.max)}
					hasYearButtons
				/>
			) : (
				<Card>
					<TextField
						name="intervalDays"
						label={t('birthControl.form.intervalDays')}
						hint={type === 'injection' ? t('birthControl.form.injectionHint') : undefined}
						inputMode="numeric"
					/>
				</Card>
			)}
		</>
	);
}
