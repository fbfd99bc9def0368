import { useTranslation } from 'react-i18next';

import Screen from '@/components/layout/Screen';
import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import ProgressBar from '@/components/ui/progress-bar';
import Text from '@/components/ui/text';

/** @param {{ progress: number, onCancel: () => void }} props `progress` is from 0 to 1. */
export default function ProgressStep({ progress, onCancel }) {
	const { t } = useTranslation();
	return (
		<Screen
			title={t('transfer.title')}
			footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
		>
			<EmptyState
				icon="download"
				title={t('transfer.progress.title')}
				message={t('transfer.progress.message')}
			>
				<ProgressBar label={t('transfer.progress.title')} fraction={progress} />
				<Text variant="secondary" className="text-center">
					{t('transfer.progress.percent', { percent: Math.round(progress * 100) })}
				</Text>
			</EmptyState>
		</Screen>
	);
}
