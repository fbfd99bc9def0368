import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';

import Button from './button';
import { showToast } from './toast';

/** @param {Parameters<typeof Button>[0] & { phone: string, isText?: boolean }} props */
export default function CallButton({ phone, isText = false, ...buttonProps }) {
	const { t } = useTranslation();
	const { dialer } = useServices();
	const call = useMutation({
		mutationFn: () => (isText ? dialer.textNumber(phone) : dialer.dialNumber(phone)),
		onError: () => showToast(t('consult.callFailure', { phone }), 'error'),
	});

	return (
		<Button icon={isText ? 'chatbubble' : 'call'} onPress={() => call.mutate()} {...buttonProps} />
	);
}
