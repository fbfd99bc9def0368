import { useMutation } from '@tanstack/react-query';
import { sum } from 'd3-array';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'react-redux';

import Screen from '@/components/layout/Screen';
import Button from '@/components/ui/button';
import Icon from '@/components/ui/icon';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import SwitchRow from '@/components/ui/switch-row';
import Text from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { formatMediumDate } from '@/lib/formatDates';
import { getErrorMessage } from '@/locales/getErrorMessage';
import {
	planRestore,
	restoreBackup,
	selectHasCurrentSettings,
} from '@/store/transfer/restoreActions';

import SkippedList from './SkippedList';

/** @param {{ backup: import('@/lib/import/parseBackupFile').Backup, onCancel: () => void }} props */
export default function RestorePreviewStep({ backup, onCancel }) {
	const { t } = useTranslation();
	const router = useRouter();
	const store = useStore();
	// Planned once, so that the preview does not change while its records are being stored.
	const [plan] = useState(() => planRestore(store.getState(), backup));
	const [hasCurrentSettings] = useState(selectHasCurrentSettings(store.getState(), backup));
	const [shouldReplaceSettings, setShouldReplaceSettings] = useState(false);
	const mutation = useMutation({
		mutationFn: () => store.dispatch(restoreBackup(backup, { shouldReplaceSettings })),
		onSuccess: () => showToast(t('transfer.restore.success')),
		onError: (error) => showToast(getErrorMessage(error), 'error'),
	});

	const listedPlan = plan.filter(
		({ collection, records }) => collection.name === 'dayLogs' || records.length > 0,
	);
	const keptRecords = Array(sum(plan, ({ keptCount }) => keptCount)).fill({
		reason: 'storedRecord',
	});
	const settingsRow = hasCurrentSettings ? (
		<SwitchRow
			title={t('transfer.restore.replaceSettings')}
			subtitle={t('transfer.restore.replaceSettingsHint')}
			isOn={shouldReplaceSettings}
			onChange={setShouldReplaceSettings}
		/>
	) : (
		<ListRow
			title={t('transfer.restore.settings')}
			accessory={<Icon name="checkmark" color="muted" />}
		/>
	);
	const footer = (
		<>
			<Button
				label={t('transfer.restore.confirm')}
				isLoading={mutation.isPending}
				onPress={() => mutation.mutate(undefined, { onSuccess: () => router.dismissTo('/') })}
			/>
			<Button
				variant="ghost"
				label={t('common.cancel')}
				disabled={mutation.isPending}
				onPress={onCancel}
			/>
		</>
	);

	return (
		<Screen title={t('transfer.restoreTitle')} footer={footer}>
			<View className="gap-1">
				<Text variant="title">
					{t('transfer.restore.title', { date: formatMediumDate(backup.exportedAt) })}
				</Text>
				<Text className="text-muted">{t('transfer.restore.message')}</Text>
			</View>
			<ListGroup title={t('transfer.restore.contents')} footnote={t('transfer.restore.footnote')}>
				{listedPlan.map(({ collection, records }) => (
					<ListRow
						key={collection.name}
						title={t(`transfer.restore.collections.${collection.name}`)}
						value={String(records.length)}
					/>
				))}
				{backup.settingsGroups.settings ? settingsRow : null}
			</ListGroup>
			<SkippedList skippedRows={[...keptRecords, ...backup.skippedRows]} />
		</Screen>
	);
}
