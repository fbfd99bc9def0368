import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/button';
import Text from '@/components/ui/text';

/** The disclaimer and the way to a doctor, which every answer carries. */
export default function AnswerFooter() {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<View className="gap-2 border-t border-border pt-3">
			<Text variant="caption">{t('common.disclaimer')}</Text>
			<Button
				variant="secondary"
				icon="medkit"
				label={t('assistant.askDoctor')}
				onPress={() => router.push('/consult/new')}
			/>
		</View>
	);
}
