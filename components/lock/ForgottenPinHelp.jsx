import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import Notice from '@/components/ui/notice';
import { useErasePhone } from '@/hooks/account/useErasePhone';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { selectProfile } from '@/store/profileSlice';

import { getRecoveryMessage } from './getRecoveryMessage';

/**
 * Offers to erase the phone. It confirms inline, since the lock hides dialogs.
 *
 * @param {{ onCancel: () => void }} props
 */
export default function ForgottenPinHelp({ onCancel }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'lock.forgot' });
	const profile = useSelector(selectProfile);
	const erasure = useErasePhone();
	const [isConfirming, setIsConfirming] = useState(false);
	// An email account must survive whoever holds the phone. Nothing could reach an anonymous one.
	const scope = profile.email ? 'session' : 'account';

	return (
		<EmptyState icon="key" tone="warning" title={t('title')} message={getRecoveryMessage(profile)}>
			<Button label={t('cancel')} onPress={onCancel} />
			{isConfirming ? (
				<Notice
					tone="danger"
					title={t('confirmTitle')}
					message={erasure.error ? getErrorMessage(erasure.error) : t('confirmMessage')}
				>
					<Button
						variant="danger"
						label={t('confirm')}
						isLoading={erasure.isPending}
						onPress={() => erasure.mutate(scope)}
					/>
				</Notice>
			) : (
				<Button variant="dangerGhost" label={t('erase')} onPress={() => setIsConfirming(true)} />
			)}
		</EmptyState>
	);
}
