import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Sheet from '@/components/layout/Sheet';
import CurrentPinPrompt from '@/components/lock/CurrentPinPrompt';
import NewPinPrompt from '@/components/lock/NewPinPrompt';
import { showToast } from '@/components/ui/toast';
import { useGoBack } from '@/hooks/useGoBack';
import { savePin } from '@/store/appLockActions';
import { disableAppLock, selectIsAppLockEnabled, updateAppLock } from '@/store/appLockSlice';

/** Asks for the current PIN, if there is one, then runs `task` or, without one, sets a new PIN. */
export default function PinSheet() {
	const { t } = useTranslation(undefined, { keyPrefix: 'lock' });
	const { task } = useLocalSearchParams();
	const dispatch = useDispatch();
	const goBack = useGoBack();
	const isEnabled = useSelector(selectIsAppLockEnabled);
	const [isChoosingPin, setIsChoosingPin] = useState(!isEnabled);

	function applyChange(action, message) {
		dispatch(action);
		showToast(message);
		goBack();
	}

	function runTask() {
		if (task === 'disable') applyChange(disableAppLock(), t('disabled'));
		else if (task === 'biometrics')
			applyChange(updateAppLock({ isBiometricsEnabled: true }), t('biometrics.enabled'));
		else setIsChoosingPin(true);
	}

	return (
		<Sheet title={t('title')}>
			{isChoosingPin ? (
				<NewPinPrompt onConfirmed={(pin) => applyChange(savePin(pin), t('newPin.saved'))} />
			) : (
				<CurrentPinPrompt title={t('enterCurrentPin')} onVerified={runTask} />
			)}
		</Sheet>
	);
}
