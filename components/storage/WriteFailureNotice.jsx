import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { useFlushStorage } from '@/hooks/useFlushStorage';
import { selectHasWriteFailed } from '@/store/storageStatusSlice';

/** Shown on every screen for as long as the latest changes are not stored. */
export default function WriteFailureNotice() {
	const { t } = useTranslation();
	const hasWriteFailed = useSelector(selectHasWriteFailed);
	const flushStorage = useFlushStorage();
	if (!hasWriteFailed) return null;

	return (
		<Notice
			tone="danger"
			title={t('common.writeFailure.title')}
			message={t('common.writeFailure.message')}
			className="mx-4 mb-2"
		>
			<Button
				variant="surface"
				label={t('common.retry')}
				isLoading={flushStorage.isPending}
				onPress={() => flushStorage.mutate()}
			/>
		</Notice>
	);
}
