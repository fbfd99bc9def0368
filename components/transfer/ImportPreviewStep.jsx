import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import Screen from '@/components/layout/Screen';
import Button from '@/components/ui/button';
import ListGroup from '@/components/ui/list-group';
import Notice from '@/components/ui/notice';
import SwitchRow from '@/components/ui/switch-row';
import { showToast } from '@/components/ui/toast';
import { useGoBack } from '@/hooks/useGoBack';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { selectProfile } from '@/store/profileSlice';
import { importDayLogs, planImport } from '@/store/transfer/importActions';

import HistorySummary from './HistorySummary';
import SkippedList from './SkippedList';

/** @param {{ result: import('@/lib/import/parseImportFile').ImportResult, onCancel: () => void }} props */
export default function ImportPreviewStep({ result, onCancel }) {
	const { t } = useTranslation();
	const store = useStore();
	const { isOnboarded } = useSelector(selectProfile);
	const goBack = useGoBack();
	// A snapshot, so that the preview does not change while its days are being stored.
	const [storedLogs] = useState(store.getState().dayLogs);
	const [includesDeletedDays, setIncludesDeletedDays] = useState(false);
	const { changedLogs, skippedDates } = useMemo(
		() => planImport(storedLogs, result.dayLogs, { includesDeletedDays }),
		[storedLogs, result, includesDeletedDays],
	);
	const mutation = useMutation({
		mutationFn: () => store.dispatch(importDayLogs(result.dayLogs, { includesDeletedDays })),
		onSuccess() {
			// Setup shows its own notice, and a toast would cover its Continue button.
			if (isOnboarded) showToast(t('transfer.preview.success'));
		},
		onError: (error) => showToast(getErrorMessage(error), 'error'),
	});

	const hasChanges = changedLogs.length > 0;
	const skippedDays = Object.entries(skippedDates).flatMap(([reason, dates]) =>
		dates.map((value) => ({ reason, value })),
	);
	const footer = hasChanges ? (
		<>
			<Button
				label={t('transfer.preview.confirm', { count: changedLogs.length })}
				isLoading={mutation.isPending}
				onPress={() => mutation.mutate(undefined, { onSuccess: goBack })}
			/>
			<Button
				variant="ghost"
				label={t('common.cancel')}
				disabled={mutation.isPending}
				onPress={onCancel}
			/>
		</>
	) : (
		<Button variant="secondary" label={t('transfer.preview.pickAnother')} onPress={onCancel} />
	);

	return (
		<Screen title={t('transfer.title')} footer={footer}>
			{!hasChanges && <Notice message={t('transfer.preview.nothingNew')} />}
			<HistorySummary
				title={t('transfer.preview.title', { source: t(`transfer.formats.${result.format}`) })}
				dayLogs={result.dayLogs}
			/>
			<SkippedList skippedRows={[...skippedDays, ...result.skippedRows]} />
			{(includesDeletedDays || skippedDates.deletedDay.length > 0) && (
				<ListGroup>
					<SwitchRow
						title={t('transfer.preview.includeDeleted')}
						isOn={includesDeletedDays}
						onChange={setIncludesDeletedDays}
					/>
				</ListGroup>
			)}
		</Screen>
	);
}
