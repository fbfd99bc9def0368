import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import Button from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/context/ServicesProvider';
import { endTimer, startTimer } from '@/store/timerActions';

/** @param {{ timer: import('@/store/timersSlice').ProductTimer, isOverdue: boolean }} props */
export default function TimerButtons({ timer, isOverdue }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { haptics } = useServices();

	function runAction(action, message) {
		dispatch(action);
		haptics.playSuccess();
		showToast(message);
	}

	return (
		<View className="flex-row gap-2">
			<Button
				className="flex-1"
				variant={isOverdue ? 'surface' : 'secondary'}
				label={t('timer.removed')}
				onPress={() => runAction(endTimer(), t('timer.ended'))}
			/>
			<Button
				className="flex-1"
				variant={isOverdue ? 'danger' : 'primary'}
				icon="refresh"
				label={t('timer.changed')}
				onPress={() => runAction(startTimer(timer), t('timer.restarted'))}
			/>
		</View>
	);
}
