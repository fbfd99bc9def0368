import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import DayLogEditor from '@/components/dayLog/DayLogEditor';
import Sheet from '@/components/layout/Sheet';
import EmptyState from '@/components/ui/empty-state';
import { useToday } from '@/hooks/useToday';
import { isDateString } from '@/lib/dates';
import { isLoggableDate } from '@/lib/dayLogs';

export default function DayLogSheet() {
	const { t } = useTranslation();
	const { date } = useLocalSearchParams();
	const today = useToday();

	if (!isDateString(date) || !isLoggableDate(date, today)) {
		return (
			<Sheet title={t('dayLog.title')}>
				<EmptyState
					icon="calendar"
					title={t('dayLog.unavailable.title')}
					message={t('dayLog.unavailable.message')}
				/>
			</Sheet>
		);
	}
	return <DayLogEditor key={date} date={date} />;
}
