import { extent } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import LinePlot from '@/components/charts/LinePlot';
import Card from '@/components/ui/card';
import Legend from '@/components/ui/legend';
import { formatShortDate } from '@/lib/formatDates';
import { convertFromCelsius } from '@/lib/temperature';
import { selectTemperatureSeries } from '@/store/selectors/insights';
import { selectSettings } from '@/store/settingsSlice';

const LINE_STYLES = [
	{ color: 'primary', className: 'bg-primary' },
	{ color: 'fertile', className: 'bg-fertile', dashArray: '6 4' },
	{ color: 'pms', className: 'bg-pms', dashArray: '2 4' },
];

/** Basal body temperature of the latest cycles, overlaid by cycle day. */
export default function TemperatureCard() {
	const { t } = useTranslation();
	const series = useSelector(selectTemperatureSeries);
	const { temperatureUnit } = useSelector(selectSettings);
	const title = t('insights.temperature.title');
	if (series.length === 0) return <Card title={title} subtitle={t('insights.temperature.empty')} />;

	const unit = t(`common.units.${temperatureUnit}`);
	const lines = series.map(({ startDate, readings }, index) => ({
		...LINE_STYLES[index],
		label: t('insights.temperature.series', { date: formatShortDate(startDate) }),
		points: readings.map(({ cycleDay, bbtC }) => ({
			x: cycleDay,
			y: convertFromCelsius(bbtC, temperatureUnit),
		})),
	}));
	const spokenLines = lines.map(({ label, points }) => {
		const [min, max] = extent(points, (point) => point.y);
		return t('insights.temperature.spokenLine', { label, min, max, unit });
	});

	return (
		<Card title={title} subtitle={t('insights.temperature.subtitle', { unit })}>
			<LinePlot lines={lines} description={spokenLines.join(' ')} />
			<Legend items={lines} />
		</Card>
	);
}
