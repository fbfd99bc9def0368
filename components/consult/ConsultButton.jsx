import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';

/**
 * Starts a new consult.
 *
 * @param {object} props
 * @param {Parameters<typeof Button>[0]['variant']} [props.variant]
 * @param {string} [props.reason] Selected on the first step.
 */
export default function ConsultButton({ variant, reason }) {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<Button
			variant={variant}
			label={t('common.talkToDoctor')}
			onPress={() => router.push({ pathname: '/consult/new', params: { reason } })}
		/>
	);
}
