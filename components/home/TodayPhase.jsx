import { useTranslation } from 'react-i18next';

import Text from '@/components/ui/text';
import { TEXT_CLASSES } from '@/components/ui/tones';
import { getDayStates } from '@/lib/cycle/dayStates';

// In order of precedence, since a day can have several states.
const PHASES = [
	{ state: 'period', tone: 'period' },
	{ state: 'ovulation', tone: 'fertile' },
	{ state: 'fertile', tone: 'fertile' },
	{ state: 'pms', tone: 'pms' },
];

/**
 * Today's mark on the calendar, in words.
 *
 * @param {{ timeline: Parameters<typeof getDayStates>[0], today: string }} props
 */
export default function TodayPhase({ timeline, today }) {
	const { t } = useTranslation();
	const states = getDayStates(timeline, { startDate: today, endDate: today })[today];
	const phase = PHASES.find(({ state }) => states.includes(state));
	if (!phase) return null;

	return (
		<Text className={`text-sm font-semibold ${TEXT_CLASSES[phase.tone]}`}>
			{t(`home.phases.${phase.state}`)}
		</Text>
	);
}
