import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { usePinDelay } from '@/hooks/lock/usePinDelay';
import { useFlushStorage } from '@/hooks/useFlushStorage';
import { verifyPin } from '@/store/appLockActions';

import PinPad from './PinPad';

/** @param {{ title: string, extraKey?: import('react').ReactNode, onVerified: () => void }} props */
export default function CurrentPinPrompt({ title, extraKey, onVerified }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const flushStorage = useFlushStorage();
	const remainingSeconds = usePinDelay();
	const [hasFailed, setHasFailed] = useState(false);

	function submitPin(pin) {
		const isAccepted = dispatch(verifyPin(pin));
		// Quitting the app must not discard the attempt count.
		flushStorage.mutate();
		setHasFailed(!isAccepted);
		if (isAccepted) onVerified();
	}

	function getMessages() {
		if (remainingSeconds === 0) return hasFailed ? { errorMessage: t('lock.wrongPin') } : {};
		const hint =
			remainingSeconds > 60
				? t('lock.retryInMinutes', { count: Math.ceil(remainingSeconds / 60) })
				: t('lock.retryInSeconds', { count: remainingSeconds });
		return { errorMessage: t('lock.tooManyAttempts'), hint };
	}

	return (
		<PinPad
			title={title}
			{...getMessages()}
			isDisabled={remainingSeconds > 0}
			extraKey={extraKey}
			onComplete={submitPin}
		/>
	);
}
