import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { formatPrice } from '@/lib/formatPrice';

import RedFlagAdvice from './RedFlagAdvice';

/**
 * The end of a refunded consult. Without a doctor's summary, the advice on red flags still applies.
 *
 * @param {{ consult: import('@/api/client').Schemas['Consult'] }} props
 */
export default function RefundNotice({ consult }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult' });
	const router = useRouter();
	return (
		<>
			{!consult.summary && <RedFlagAdvice redFlags={consult.intake.redFlags} />}
			<Notice
				icon="card"
				title={t('refunded.title')}
				message={t('refunded.message', { price: formatPrice(consult.priceCents) })}
			>
				<Button
					variant="surface"
					label={t('list.start')}
					onPress={() => router.replace('/consult/new')}
				/>
			</Notice>
		</>
	);
}
