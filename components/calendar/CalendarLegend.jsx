import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Legend from '@/components/ui/legend';

import { SHAPE_CLASSES } from './DayMark';

const SWATCH_CLASSES = {
	...SHAPE_CLASSES,
	pms: 'h-1 bg-pms',
	mood: 'h-1.5 w-1.5 bg-muted',
	logged: 'h-1.5 w-1.5 bg-muted',
};

/** @param {{ states: import('./DayMark').MarkState[] }} props */
export default function CalendarLegend({ states }) {
	const { t } = useTranslation();
	const items = states.map((state) => ({
		label: t(`calendar.states.${state}`),
		className: SWATCH_CLASSES[state],
	}));
	return (
		<View className="mx-2 mt-1 border-t border-border pb-2 pt-3">
			<Legend items={items} />
		</View>
	);
}
