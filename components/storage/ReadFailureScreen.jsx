import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import ScrollBody from '@/components/layout/ScrollBody';
import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import { showToast } from '@/components/ui/toast';
import { useConfirm } from '@/context/ConfirmContext';
import { useServices } from '@/context/ServicesProvider';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { createEncryptedStorage } from '@/store/persistence/encryptedStorage';

/** @param {{ onRetry: () => void }} props */
export default function ReadFailureScreen({ onRetry }) {
	const { t } = useTranslation();
	const services = useServices();
	const confirm = useConfirm();

	async function eraseStorage() {
		const isConfirmed = await confirm({
			title: t('common.readFailure.eraseTitle'),
			message: t('common.readFailure.eraseMessage'),
			confirmLabel: t('common.readFailure.eraseConfirm'),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		try {
			await createEncryptedStorage(services).erase();
			onRetry();
		} catch (error) {
			showToast(getErrorMessage(error), 'error');
		}
	}

	return (
		<SafeAreaView style={{ flex: 1 }}>
			<ScrollBody>
				<EmptyState
					icon="lock-closed"
					tone="warning"
					title={t('common.readFailure.title')}
					message={t('common.readFailure.message')}
				>
					<Button label={t('common.retry')} onPress={onRetry} />
					<Button
						variant="dangerGhost"
						label={t('common.readFailure.erase')}
						onPress={eraseStorage}
					/>
				</EmptyState>
			</ScrollBody>
		</SafeAreaView>
	);
}
