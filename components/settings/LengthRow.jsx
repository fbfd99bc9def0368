import { useTranslation } from 'react-i18next';

import StepperRow from '@/components/ui/stepper-row';
import {
	CYCLE_LENGTH_RANGE,
	LUTEAL_LENGTH_RANGE,
	PERIOD_LENGTH_RANGE,
	PMS_DAYS_RANGE,
} from '@/constants/cycle';

export const LENGTH_RANGES = {
	avgCycleLen: CYCLE_LENGTH_RANGE,
	avgPeriodLen: PERIOD_LENGTH_RANGE,
	lutealLen: LUTEAL_LENGTH_RANGE,
	pmsDays: PMS_DAYS_RANGE,
};

/** @param {{ name: keyof typeof LENGTH_RANGES, value: number, onChange: (value: number) => void }} props */
export default function LengthRow({ name, value, onChange }) {
	const { t } = useTranslation();
	return (
		<StepperRow
			title={t(`settings.lengths.${name}.title`)}
			subtitle={t(`settings.lengths.${name}.hint`)}
			range={LENGTH_RANGES[name]}
			value={value}
			onChange={onChange}
		/>
	);
}
