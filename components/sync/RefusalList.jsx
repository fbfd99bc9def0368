import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { formatMediumDate } from '@/lib/formatDates';
import { selectRefusals } from '@/store/selectors/sync';

const MAX_ROW_COUNT = 10;

function getRecordDate(record) {
	return record.date ?? record.dueDate ?? record.startedAt ?? record.updatedAt;
}

function getEditorPath({ collectionName, record }) {
	const pathsByCollection = {
		settings: '/cycle-settings',
		dayLogs: `/log/${record.date}`,
		birthControls: '/birth-control',
		doses: '/birth-control',
		timers: '/timer',
		reminders: '/reminders',
		assistantMessages: '/assistant',
	};
	return pathsByCollection[collectionName];
}

/** The records that the server refused, each with the reason and a link to its screen. */
export default function RefusalList() {
	const { t } = useTranslation();
	const router = useRouter();
	const refusals = useSelector(selectRefusals, shallowEqual);
	if (refusals.length === 0) return null;

	return (
		<ListGroup
			title={t('sync.refusals.title', { count: refusals.length })}
			footnote={t('sync.refusals.hint', { count: refusals.length })}
		>
			{refusals.slice(0, MAX_ROW_COUNT).map((refusal, index) => (
				<ListRow
					key={index}
					title={t(`sync.refusals.records.${refusal.collectionName}`, {
						date: formatMediumDate(getRecordDate(refusal.record)),
					})}
					subtitle={t('sync.refusals.reason', {
						field: t([`sync.refusals.fields.${refusal.field}`, 'sync.refusals.fields.other']),
					})}
					onPress={() => router.push(getEditorPath(refusal))}
				/>
			))}
		</ListGroup>
	);
}
