import { useTranslation } from 'react-i18next';

import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { useToday } from '@/hooks/useToday';
import { formatDateRange } from '@/lib/formatDates';
import { listUpcomingRanges } from '@/lib/sharing/upcomingRanges';

const ROW_STYLES = {
	predicted: { icon: 'water', tone: 'period' },
	fertile: { icon: 'leaf', tone: 'fertile' },
	pms: { icon: 'cloudy', tone: 'pms' },
};

/** @param {{ calendar: import('@/lib/sharing/sharedCalendar').SharedCalendar }} props */
export default function UpcomingDates({ calendar }) {
	const { t } = useTranslation();
	const ranges = listUpcomingRanges(calendar, useToday());
	if (ranges.length === 0) return null;

	return (
		<ListGroup title={t('sharing.viewer.upcoming')}>
			{ranges.map(({ state, ...range }) => (
				<ListRow
					key={state}
					{...ROW_STYLES[state]}
					title={t(`calendar.states.${state}`)}
					subtitle={formatDateRange(range)}
				/>
			))}
		</ListGroup>
	);
}
