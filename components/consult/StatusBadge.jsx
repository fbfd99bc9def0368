import { useTranslation } from 'react-i18next';

import Badge from '@/components/ui/badge';

const STATUS_TONES = {
	pending_payment: 'danger',
	waiting: 'warning',
	active: 'fertile',
	closed: 'primary',
	refunded: 'pms',
};

/** @param {{ status: import('@/api/client').Schemas['ConsultStatus'] }} props */
export default function StatusBadge({ status }) {
	const { t } = useTranslation();
	return <Badge label={t(`consult.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
