import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';

/** @param {Pick<Parameters<typeof Button>[0], 'variant'>} props */
export default function ConsultButton({ variant }) {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<Button
			variant={variant}
			label={t('birthControl.talkToDoctor')}
			onPress={() => router.push('/consult/new?reason=birth_control')}
		/>
	);
}
