import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from '@/components/ui/badge';
import Card from '@/components/ui/card';
import Icon from '@/components/ui/icon';
import OverflowMenu from '@/components/ui/overflow-menu';
import Text from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useSavePharmacy } from '@/hooks/pharmacies/usePharmacies';
import { getErrorMessage } from '@/locales/getErrorMessage';

function DetailLine({ icon, text }) {
	return (
		<View className="flex-row items-center gap-2">
			<Icon name={icon} size={16} color="muted" />
			<Text className="flex-1 text-sm">{text}</Text>
		</View>
	);
}

/** @param {{ pharmacy: import('@/api/client').Schemas['Pharmacy'] }} props */
export default function AdminPharmacyCard({ pharmacy }) {
	const { t } = useTranslation();
	const router = useRouter();
	const savePharmacy = useSavePharmacy();
	const { id, name, address, phone, hours, active } = pharmacy;

	function toggleActive() {
		savePharmacy.mutate(
			{ ...pharmacy, active: !active },
			{ onError: (error) => showToast(getErrorMessage(error), 'error') },
		);
	}

	const menuItems = [
		{
			label: t('common.edit'),
			icon: 'create-outline',
			onPress: () => router.push({ pathname: '/admin/pharmacy', params: { pharmacyId: id } }),
		},
		{
			label: t(active ? 'pharmacies.deactivate' : 'pharmacies.activate'),
			icon: active ? 'eye-off-outline' : 'eye-outline',
			onPress: toggleActive,
		},
	];
	return (
		<Card
			title={name}
			subtitle={address}
			accessory={<OverflowMenu label={t('pharmacies.options', { name })} items={menuItems} />}
		>
			<View className="gap-1">
				<DetailLine icon="call-outline" text={phone} />
				<DetailLine icon="time-outline" text={hours} />
			</View>
			{!active && <Badge className="self-start" tone="warning" label={t('pharmacies.inactive')} />}
		</Card>
	);
}
