import Card from '@/components/ui/card';

import DoseStatus from './DoseStatus';

/**
 * A method's dose on Home, from the day that it is due. `DoseAlert` shows a late or missed one.
 *
 * @param {{ summary: import('@/lib/birthControl/summarizeMethod').MethodSummary }} props
 */
export default function DueDoseCard({ summary }) {
	const { currentDose, today } = summary;
	if (!currentDose || currentDose.dueDate > today) return null;
	if (['late', 'missed'].includes(currentDose.status)) return null;

	return (
		<Card>
			<DoseStatus summary={summary} />
		</Card>
	);
}
