import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import BarPlot from '@/components/charts/BarPlot';
import Card from '@/components/ui/card';
import Legend from '@/components/ui/legend';
import { getValidCycles } from '@/lib/cycle/summarizeCycles';
import { formatShortDate } from '@/lib/formatDates';
import { selectCycles } from '@/store/selectors/cycles';
import { selectSettings } from '@/store/settingsSlice';

const MAX_BAR_COUNT = 7;

/** The lengths of the latest finished cycles. */
export default function CycleLengthCard() {
	const { t } = useTranslation();
	const cycles = useSelector(selectCycles);
	const settings = useSelector(selectSettings);
	const recentCycles = cycles.slice(-MAX_BAR_COUNT - 1, -1);
	const title = t('insights.lengths.title');
	if (recentCycles.length === 0)
		return <Card title={title} subtitle={t('insights.lengths.empty')} />;

	const validCycles = getValidCycles(recentCycles, settings);
	const bars = recentCycles.map((cycle) => ({
		key: cycle.startDate,
		label: formatShortDate(cycle.startDate),
		value: cycle.length,
		color: validCycles.includes(cycle) ? 'period' : 'control',
	}));
	const description = bars
		.map(({ label, value }) => t('insights.lengths.spokenBar', { label, value }))
		.join(' ');

	return (
		<Card title={title} subtitle={t('insights.lengths.subtitle')}>
			<BarPlot bars={bars} description={description} />
			{validCycles.length < recentCycles.length && (
				<Legend items={[{ label: t('insights.lengths.excluded'), className: 'bg-control' }]} />
			)}
		</Card>
	);
}
