import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DateField from '@/components/forms/DateField';
import Card from '@/components/ui/card';
import { MIN_LOG_DATE } from '@/constants/dayLog';
import { getCycleDayIndex, getPillPack } from '@/lib/birthControl/methods';
import { shiftDate } from '@/lib/dates';

import PackDiagram from './PackDiagram';

// Long enough to wait for the next period before starting.
const MAX_START_DELAY_DAYS = 45;

/**
 * The start of a pill, patch or ring. Picking today's pill is a second way to set `startDate`.
 *
 * @param {{ today: string }} props
 */
export default function CycleFields({ today }) {
	const { t } = useTranslation();
	const { setValue } = useFormContext();
	const [type, regimen, startDate] = useWatch({ name: ['type', 'regimen', 'startDate'] });

	return (
		<>
			{type === 'pill' && regimen !== null && (
				<Card
					title={t('birthControl.form.pillQuestion')}
					subtitle={t('birthControl.form.pillHint')}
				>
					<PackDiagram
						pack={getPillPack({ regimen })}
						todayIndex={getCycleDayIndex({ type, regimen, startDate }, today)}
						onSelect={(index) =>
							setValue('startDate', shiftDate(today, -index), { shouldDirty: true })
						}
					/>
				</Card>
			)}
			<DateField
				name="startDate"
				label={t(`birthControl.form.startDate.${type}`)}
				minDate={MIN_LOG_DATE}
				maxDate={shiftDate(today, MAX_START_DELAY_DAYS)}
			/>
		</>
	);
}
