import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from '@/components/ui/badge';
import Card from '@/components/ui/card';
import Text from '@/components/ui/text';

/**
 * @param {object} props
 * @param {import('@/api/client').Schemas['Prescription']} props.prescription
 * @param {import('react').ReactNode} [props.children] What the reader can do next.
 */
export default function PrescriptionCard({ prescription, children }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.prescription' });
	const { doctorName, drugName, dose, quantity, refills, sentAt } = prescription;

	return (
		<Card
			title={t('title')}
			subtitle={doctorName}
			accessory={
				<Badge label={t(sentAt ? 'sent' : 'unsent')} tone={sentAt ? 'fertile' : 'warning'} />
			}
		>
			<View className="gap-1 rounded-xl bg-background p-3">
				<Text selectable variant="label">
					{drugName}
				</Text>
				<Text selectable>{dose}</Text>
				<Text variant="secondary">{t('supply', { quantity, count: refills })}</Text>
			</View>
			{children}
		</Card>
	);
}
