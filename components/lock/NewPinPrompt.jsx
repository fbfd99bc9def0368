import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PinPad from './PinPad';

/**
 * Asks for a new PIN twice.
 *
 * @param {{ onConfirmed: (pin: string) => void }} props
 */
export default function NewPinPrompt({ onConfirmed }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'lock.newPin' });
	const [firstPin, setFirstPin] = useState(null);
	const [hasMismatch, setHasMismatch] = useState(false);

	function confirmPin(pin) {
		if (pin === firstPin) {
			onConfirmed(pin);
		} else {
			setFirstPin(null);
			setHasMismatch(true);
		}
	}

	if (firstPin) return <PinPad title={t('repeat')} onComplete={confirmPin} />;
	return (
		<PinPad
			title={t('choose')}
			hint={t('hint')}
			errorMessage={hasMismatch ? t('mismatch') : undefined}
			onComplete={setFirstPin}
		/>
	);
}
