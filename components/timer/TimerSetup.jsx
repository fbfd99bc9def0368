import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import ListGroup from '@/components/ui/list-group';
import RadioRow from '@/components/ui/radio-row';
import { DEFAULT_LIMIT_HOURS, PRODUCTS } from '@/constants/timer';
import { useServices } from '@/context/ServicesProvider';
import { startTimer } from '@/store/timerActions';
import { selectFinishedTimers } from '@/store/timersSlice';

import LimitStepper from './LimitStepper';
import TimerFrame from './TimerFrame';

function getDefaultOptions(product) {
	return { product, limitHours: DEFAULT_LIMIT_HOURS[product] };
}

/** The timer screen while no timer runs. It starts from the last timer's product and limit. */
export default function TimerSetup() {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { haptics } = useServices();
	const [lastTimer] = useSelector(selectFinishedTimers);
	const [{ product, limitHours }, setOptions] = useState(lastTimer ?? getDefaultOptions('tampon'));

	function handleStart() {
		dispatch(startTimer({ product, limitHours }));
		haptics.playSuccess();
	}

	return (
		<TimerFrame footer={<Button icon="play" label={t('timer.start')} onPress={handleStart} />}>
			<ListGroup title={t('timer.question')}>
				{PRODUCTS.map((option) => (
					<RadioRow
						key={option}
						title={t(`timer.products.${option}`)}
						subtitle={t(`timer.productHints.${option}`)}
						isSelected={option === product}
						onPress={() => setOptions(getDefaultOptions(option))}
					/>
				))}
			</ListGroup>
			<LimitStepper
				product={product}
				limitHours={limitHours}
				onChange={(hours) => setOptions({ product, limitHours: hours })}
			/>
		</TimerFrame>
	);
}
