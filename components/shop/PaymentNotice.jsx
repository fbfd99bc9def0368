import { useTranslation } from 'react-i18next';

import Notice from '@/components/ui/notice';
import { getErrorMessage } from '@/locales/getErrorMessage';

import { describeCartChanges } from './shopText';

/**
 * Says why the last attempt to pay did not succeed.
 *
 * @param {{ mutation: import('@/hooks/shop/useOrderPayment').PaymentMutation }} props
 */
export default function PaymentNotice({ mutation: { data, error, variables } }) {
	const { t } = useTranslation();

	if (error?.code === 'cart_changed') {
		const sentences = describeCartChanges(variables.items, error.details.changes);
		return (
			<Notice
				tone="warning"
				title={t('shop.changes.title')}
				message={[...sentences, t('shop.changes.notCharged')].join('\n')}
			/>
		);
	}
	if (error) return <Notice tone="danger" message={getErrorMessage(error, 'shop.checkout')} />;
	if (!data || data.status === 'approved') return null;
	return <Notice tone="danger" message={t(`common.payment.${data.status}`)} />;
}
