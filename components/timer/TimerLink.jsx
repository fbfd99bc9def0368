import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/list-row';

/** A row that opens the product timer. */
export default function TimerLink() {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<ListRow
			icon="timer"
			tone="period"
			title={t('care.timer.title')}
			subtitle={t('care.timer.hint')}
			onPress={() => router.push('/timer')}
		/>
	);
}
