import { useTranslation } from 'react-i18next';

import CallButton from '@/components/ui/call-button';
import Notice from '@/components/ui/notice';
import { ADVICE_PHONES } from '@/constants/consult';
import { listAdvice } from '@/lib/consult/redFlags';

/** @param {{ redFlags: string[] }} props */
export default function RedFlagAdvice({ redFlags }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult' });

	return listAdvice(redFlags).map((advice) => {
		const phone = ADVICE_PHONES[advice];
		return (
			<Notice
				key={advice}
				tone="danger"
				title={t(`advice.${advice}.title`)}
				message={t(`advice.${advice}.message`)}
			>
				{phone && <CallButton variant="danger" phone={phone} label={t('call', { phone })} />}
			</Notice>
		);
	});
}
