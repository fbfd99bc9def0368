import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Badge from '@/components/ui/badge';
import Card from '@/components/ui/card';
import Text from '@/components/ui/text';
import { MIN_SAMPLE_COUNT } from '@/lib/cycle/summarizeCycles';
import { classifyRegularity } from '@/lib/insights/regularity';
import { selectCycleSummary } from '@/store/selectors/cycles';

const REGULARITY_TONES = {
	regular: 'fertile',
	irregular: 'warning',
	longGap: 'warning',
	unknown: 'primary',
};

function Statistic({ label, dayCount }) {
	const { t } = useTranslation();
	const value = t('common.dayCount', { count: dayCount });
	return (
		<View accessible className="flex-1 rounded-xl bg-background p-3">
			<Text variant="secondary">{label}</Text>
			<Text className="text-2xl font-bold">{value}</Text>
		</View>
	);
}

/** The average lengths, and whether the cycles are regular. */
export default function AveragesCard() {
	const { t } = useTranslation();
	const summary = useSelector(selectCycleSummary);
	const { sampleCount } = summary;
	const regularity = classifyRegularity(summary);
	const source = sampleCount < MIN_SAMPLE_COUNT ? 'fromSettings' : 'fromHistory';

	return (
		<Card
			title={t('insights.averages.title')}
			subtitle={t(`insights.averages.${source}`, { sampleCount })}
			accessory={
				<Badge
					tone={REGULARITY_TONES[regularity]}
					label={t(`insights.regularity.${regularity}.label`)}
				/>
			}
		>
			<View className="flex-row gap-2">
				<Statistic label={t('insights.averages.cycle')} dayCount={summary.averageCycleLength} />
				<Statistic label={t('insights.averages.period')} dayCount={summary.averagePeriodLength} />
			</View>
			<Text variant="secondary">
				{t(`insights.regularity.${regularity}.message`, { rangeDays: summary.rangeDays })}
			</Text>
		</Card>
	);
}
