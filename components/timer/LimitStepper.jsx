import { useTranslation } from 'react-i18next';

import ListGroup from '@/components/ui/list-group';
import StepperRow from '@/components/ui/stepper-row';
import { LIMIT_RANGES } from '@/constants/timer';

/** @param {{ product: string, limitHours: number, onChange: (limitHours: number) => void }} props */
export default function LimitStepper({ product, limitHours, onChange }) {
	const { t } = useTranslation();
	return (
		<ListGroup footnote={t('timer.limitHint')}>
			<StepperRow
				title={t('timer.limit')}
				value={limitHours}
				range={LIMIT_RANGES[product]}
				onChange={onChange}
			/>
		</ListGroup>
	);
}
