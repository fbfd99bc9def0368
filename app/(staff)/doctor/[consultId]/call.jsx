import { useLocalSearchParams } from 'expo-router';

import ConsultLoader from '@/components/consult/ConsultLoader';
import PharmacyCall from '@/components/doctor/PharmacyCall';

export default function PharmacyCallScreen() {
	const { prescriptionId } = useLocalSearchParams();
	return (
		<ConsultLoader feature="doctor">
			{(consult) => <PharmacyCall consult={consult} prescriptionId={prescriptionId} />}
		</ConsultLoader>
	);
}
