import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useConfirm } from '@/context/ConfirmContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatPrice } from '@/lib/formatPrice';
import { getErrorMessage } from '@/locales/getErrorMessage';

/**
 * Asks before an irreversible change to an order, and shows the outcome in a toast.
 *
 * @param {object} props
 * @param {import('@/constants/shop').Order} props.order
 * @param {string} props.keyPrefix Has the keys `label`, `title`, `message`, `confirm` and `done`.
 * @param {import('@/hooks/shop/useOrders').OrderMutation} props.mutation
 * @param {unknown} props.variables The argument of `mutation.mutate`.
 * @param {boolean} [props.isDestructive]
 */
export default function OrderActionButton({
	order,
	keyPrefix,
	mutation,
	variables,
	isDestructive = false,
}) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const isOnline = useIsOnline();

	async function handlePress() {
		const values = { context: order.status, price: formatPrice(order.totalCents) };
		const isConfirmed = await confirm({
			title: t(`${keyPrefix}.title`),
			message: t(`${keyPrefix}.message`, values),
			confirmLabel: t(`${keyPrefix}.confirm`, values),
			cancelLabel: t('common.goBack'),
			isDestructive,
		});
		if (!isConfirmed) return;

		try {
			await mutation.mutateAsync(variables);
			showToast(t(`${keyPrefix}.done`));
		} catch (error) {
			showToast(getErrorMessage(error, 'shop'), 'error');
		}
	}

	return (
		<Button
			variant={isDestructive ? 'dangerGhost' : 'primary'}
			label={t(`${keyPrefix}.label`)}
			disabled={!isOnline}
			isLoading={mutation.isPending}
			onPress={handlePress}
		/>
	);
}
