import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '@/components/ui/card';
import Legend from '@/components/ui/legend';
import Text from '@/components/ui/text';
import { getSymptomLabel } from '@/locales/labels';
import { selectSymptomPatterns } from '@/store/selectors/insights';

const MAX_PATTERN_COUNT = 6;
const PHASE_CLASSES = {
	period: 'bg-period',
	midCycle: 'bg-fertile',
	premenstrual: 'bg-pms',
	other: 'bg-control',
};

function PatternRow({ pattern: { symptom, dayCount, phaseCounts }, maxDayCount }) {
	const { t } = useTranslation();
	const phases = Object.keys(PHASE_CLASSES).filter((phase) => phaseCounts[phase] > 0);
	const breakdown = phases.map(
		(phase) => `${t(`insights.symptoms.phases.${phase}`)}: ${phaseCounts[phase]}`,
	);

	return (
		<View accessible className="gap-1">
			<View className="flex-row items-baseline justify-between gap-2">
				<Text className="shrink">{getSymptomLabel(symptom)}</Text>
				<Text variant="secondary">{t('common.dayCount', { count: dayCount })}</Text>
			</View>
			<View
				className="h-2 flex-row gap-0.5 overflow-hidden rounded-full"
				style={{ width: `${(100 * dayCount) / maxDayCount}%` }}
			>
				{phases.map((phase) => (
					<View key={phase} className={PHASE_CLASSES[phase]} style={{ flex: phaseCounts[phase] }} />
				))}
			</View>
			<Text variant="caption">{breakdown.join(' · ')}</Text>
		</View>
	);
}

/** The most frequent symptoms, split by cycle phase. */
export default function SymptomPatternsCard() {
	const { t } = useTranslation();
	const patterns = useSelector(selectSymptomPatterns);
	const title = t('insights.symptoms.title');
	if (patterns.length === 0) return <Card title={title} subtitle={t('insights.symptoms.empty')} />;

	const legendItems = Object.entries(PHASE_CLASSES).map(([phase, className]) => ({
		label: t(`insights.symptoms.phases.${phase}`),
		className,
	}));
	return (
		<Card title={title} subtitle={t('insights.symptoms.subtitle')}>
			{patterns.slice(0, MAX_PATTERN_COUNT).map((pattern) => (
				<PatternRow key={pattern.symptom} pattern={pattern} maxDayCount={patterns[0].dayCount} />
			))}
			<Legend items={legendItems} />
		</Card>
	);
}
