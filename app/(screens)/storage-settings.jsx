import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import StorageModeList from '@/components/storage/StorageModeList';
import LocalModeNotice from '@/components/sync/LocalModeNotice';
import RefusalList from '@/components/sync/RefusalList';
import SwitchProgress from '@/components/sync/SwitchProgress';
import SyncStatusCard from '@/components/sync/SyncStatusCard';
import Notice from '@/components/ui/notice';
import Text from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useConfirm } from '@/context/ConfirmContext';
import { useSwitchStorageMode } from '@/hooks/sync/useSwitchStorageMode';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { selectProfile } from '@/store/profileSlice';

export default function StorageSettingsScreen() {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { storageMode } = useSelector(selectProfile);
	const modeSwitch = useSwitchStorageMode({
		onSuccess: (result, targetMode) => showToast(t(`sync.switch.${targetMode}.success`)),
		onError: (error, targetMode) => showToast(t(`sync.switch.${targetMode}.failure`), 'error'),
	});

	async function handleChange(targetMode) {
		if (targetMode === storageMode) return;
		const isConfirmed = await confirm({
			title: t(`sync.switch.${targetMode}.title`),
			message: t(`sync.switch.${targetMode}.message`),
			confirmLabel: t(`sync.switch.${targetMode}.confirm`),
			isDestructive: targetMode === 'local',
		});
		if (isConfirmed) modeSwitch.mutate(targetMode);
	}

	if (modeSwitch.isPending) {
		return (
			<Screen title={t('settings.links.storage')}>
				<SwitchProgress targetMode={modeSwitch.variables} />
			</Screen>
		);
	}
	return (
		<Screen title={t('settings.links.storage')}>
			{modeSwitch.isError && modeSwitch.variables !== storageMode && (
				<Notice
					tone="danger"
					title={t('sync.switch.unchanged')}
					message={getErrorMessage(modeSwitch.error, 'sync')}
				/>
			)}
			{storageMode === 'remote' ? <SyncStatusCard /> : <LocalModeNotice />}
			<RefusalList />
			<StorageModeList value={storageMode} onChange={handleChange} />
			<Text variant="secondary" className="px-4">
				{t('sync.scope')}
			</Text>
		</Screen>
	);
}
