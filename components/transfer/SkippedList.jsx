import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';

import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { isDateString } from '@/lib/dates';
import { formatMediumDate } from '@/lib/formatDates';

const MAX_EXAMPLE_COUNT = 3;

function formatExample({ value, row }, t) {
	const valueText = isDateString(value) ? formatMediumDate(value) : value;
	if (row === undefined) return valueText;
	return t(value ? 'transfer.skipped.rowValue' : 'transfer.skipped.row', { value: valueText, row });
}

function formatExamples(rows, t) {
	const examples = rows.slice(0, MAX_EXAMPLE_COUNT).map((row) => formatExample(row, t));
	const lines = [...new Set(examples)].filter(Boolean);
	if (lines.length > 0 && rows.length > MAX_EXAMPLE_COUNT) {
		lines.push(t('transfer.skipped.more', { count: rows.length - MAX_EXAMPLE_COUNT }));
	}
	return lines.join('\n');
}

/**
 * What is skipped, counted by reason and with a few examples of each.
 *
 * @param {{ skippedRows: { reason: string, value?: string, row?: number }[] }} props
 */
export default function SkippedList({ skippedRows }) {
	const { t } = useTranslation();
	if (skippedRows.length === 0) return null;

	return (
		<ListGroup title={t('transfer.skipped.title')}>
			{groups(skippedRows, ({ reason }) => reason).map(([reason, rows]) => (
				<ListRow
					key={reason}
					title={t(`transfer.skipped.reasons.${reason}`)}
					subtitle={formatExamples(rows, t)}
					value={String(rows.length)}
				/>
			))}
		</ListGroup>
	);
}
