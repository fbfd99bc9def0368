import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Notice from '@/components/ui/notice';
import Text from '@/components/ui/text';
import { useServices } from '@/context/ServicesProvider';
import { selectProfile } from '@/store/profileSlice';

import SkippedList from './SkippedList';

/** @typedef {import('@/hooks/transfer/useImportPreview').ImportSource} ImportSource */

/**
 * @param {object} props
 * @param {Error | null} props.error Why the last read failed.
 * @param {ImportSource} [props.failedSource]
 * @param {(source: ImportSource) => void} props.onSelect
 */
export default function SourceStep({ error, failedSource, onSelect }) {
	const { t } = useTranslation();
	const { storageMode } = useSelector(selectProfile);
	const healthStore = t(`transfer.formats.${useServices().healthStore.name}`);
	const nativeErrorKey = failedSource === 'healthStore' ? 'healthStoreRead' : 'fileRead';

	return (
		<Screen title={t('transfer.title')}>
			{error ? (
				<Notice
					tone="danger"
					title={t('transfer.failureTitle')}
					message={t([`transfer.errors.${error.code}`, `transfer.errors.${nativeErrorKey}`], {
						...error.details,
						healthStore,
					})}
				/>
			) : (
				<Text className="text-muted">{t('transfer.sources.intro')}</Text>
			)}
			<SkippedList skippedRows={error?.details?.skippedRows ?? []} />
			<ListGroup footnote={t(`transfer.sources.${storageMode}`)}>
				<ListRow
					icon="heart"
					tone="period"
					title={healthStore}
					subtitle={t('transfer.sources.healthStoreHint')}
					onPress={() => onSelect('healthStore')}
				/>
				<ListRow
					icon="document-text"
					title={t('transfer.sources.file')}
					subtitle={t('transfer.sources.fileHint')}
					onPress={() => onSelect('file')}
				/>
				<ListRow
					icon="archive"
					tone="fertile"
					title={t('transfer.sources.backup')}
					subtitle={t('transfer.sources.backupHint')}
					onPress={() => onSelect('backup')}
				/>
			</ListGroup>
			<ListGroup title={t('transfer.help.title')}>
				{t('transfer.help.apps', { returnObjects: true }).map(({ name, steps }) => (
					<ListRow key={name} title={name} subtitle={steps} />
				))}
			</ListGroup>
		</Screen>
	);
}
