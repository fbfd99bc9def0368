import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListRow from '@/components/ui/list-row';
import { selectIsSummaryEnabled } from '@/store/assistantSettingsSlice';

/** A row that says whether the cycle summary is sent, and opens it. */
export default function SummaryLink() {
	const { t } = useTranslation();
	const router = useRouter();
	const isEnabled = useSelector(selectIsSummaryEnabled);
	return (
		<ListRow
			icon="calendar"
			tone="period"
			title={t('assistant.summary.title')}
			subtitle={t(isEnabled ? 'assistant.summary.enabled' : 'assistant.summary.disabled')}
			onPress={() => router.push('/assistant-summary')}
		/>
	);
}
