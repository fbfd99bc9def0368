import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/list-row';
import { REASON_STYLES } from '@/constants/consult';
import { formatMediumDate } from '@/lib/formatDates';

import StatusBadge from './StatusBadge';

/**
 * @param {object} props
 * @param {import('@/api/client').Schemas['ConsultSummary']} props.consult
 * @param {boolean} [props.isReasonHidden] True where other people are likely to see the screen.
 */
export default function ConsultRow({ consult, isReasonHidden = false }) {
	const { t } = useTranslation();
	const router = useRouter();
	const { id, reason, status, doctor, createdAt } = consult;
	const headingProps = isReasonHidden
		? { title: t('consult.visitTitle'), icon: 'chatbubbles' }
		: { title: t(`consult.reasons.${reason}`), ...REASON_STYLES[reason] };

	return (
		<ListRow
			{...headingProps}
			subtitle={[formatMediumDate(createdAt), doctor?.name].filter(Boolean).join('\n')}
			accessory={<StatusBadge status={status} />}
			onPress={() => router.push(`/consults/${id}`)}
		/>
	);
}
