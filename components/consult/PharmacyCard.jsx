import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '@/components/ui/card';
import Text from '@/components/ui/text';

/**
 * @param {object} props
 * @param {import('@/api/client').Schemas['ConsultPharmacy']} props.pharmacy
 * @param {import('react').ReactNode} [props.children] Buttons.
 */
export default function PharmacyCard({ pharmacy, children }) {
	const { t } = useTranslation();
	const { name, address, phone, hours } = pharmacy;
	return (
		<Card title={t('consult.labels.pharmacy')}>
			<View className="gap-0.5">
				<Text selectable>{name}</Text>
				<Text selectable variant="secondary">
					{[address, phone, hours].filter(Boolean).join('\n')}
				</Text>
			</View>
			{children}
		</Card>
	);
}
