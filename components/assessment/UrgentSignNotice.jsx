import { useTranslation } from 'react-i18next';

import ContactButtons from '@/components/assistant/ContactButtons';
import Notice from '@/components/ui/notice';

/**
 * Shown as soon as an urgent sign is checked, so that it needs no connection.
 *
 * @param {{ urgentSigns: string[] }} props
 */
export default function UrgentSignNotice({ urgentSigns }) {
	const { t } = useTranslation();
	const isPhysical = urgentSigns.some((sign) => sign !== 'selfHarm');
	const contacts = [
		...(isPhysical ? ['emergency'] : []),
		...(urgentSigns.includes('selfHarm') ? ['crisisCall', 'crisisText'] : []),
	];

	return (
		<Notice
			tone="danger"
			title={t('assessment.result.urgent')}
			message={t(isPhysical ? 'assessment.urgentAction' : 'assessment.crisisAction')}
		>
			<ContactButtons contacts={contacts} />
		</Notice>
	);
}
