import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '@/components/ui/card';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import { deriveCycles } from '@/lib/cycle/deriveCycles';
import { formatMediumDate } from '@/lib/formatDates';

const LISTED_PERIOD_COUNT = 3;

function CountTile({ count, label, className }) {
	return (
		<View accessible className="flex-1 rounded-xl bg-background p-3">
			<Text className={`text-3xl font-bold ${className}`}>{count}</Text>
			<Text variant="secondary">{label}</Text>
		</View>
	);
}

/**
 * The periods and days that a source holds.
 *
 * @param {{ title: string, dayLogs: import('@/constants/dayLog').DayLog[] }} props `dayLogs` ascend by date.
 */
export default function HistorySummary({ title, dayLogs }) {
	const { t } = useTranslation();
	if (dayLogs.length === 0) return null;

	const cycles = deriveCycles(dayLogs);
	const latestCycles = cycles.slice(-LISTED_PERIOD_COUNT).reverse();
	const earlierCount = cycles.length - latestCycles.length;
	const rangeText = t('transfer.dateRange', {
		startDate: formatMediumDate(dayLogs[0].date),
		endDate: formatMediumDate(dayLogs.at(-1).date),
	});

	return (
		<>
			<Card title={title} subtitle={rangeText}>
				<View className="flex-row gap-3">
					<CountTile
						count={cycles.length}
						label={t('transfer.preview.periods', { count: cycles.length })}
						className="text-period"
					/>
					<CountTile
						count={dayLogs.length}
						label={t('transfer.preview.days', { count: dayLogs.length })}
						className="text-primary"
					/>
				</View>
			</Card>
			{cycles.length > 0 && (
				<ListGroup
					title={t('transfer.preview.latestPeriods')}
					footnote={
						earlierCount > 0
							? t('transfer.preview.earlierPeriods', { count: earlierCount })
							: undefined
					}
				>
					{latestCycles.map(({ startDate, periodLength }) => (
						<ListRow
							key={startDate}
							title={formatMediumDate(startDate)}
							value={t('common.dayCount', { count: periodLength })}
						/>
					))}
				</ListGroup>
			)}
		</>
	);
}
