import { useRouter } from 'expo-router';

import IntakeStep from '@/components/consult/intake/IntakeStep';
import PharmacyPicker from '@/components/consult/PharmacyPicker';
import { useConsultDraft } from '@/hooks/consults/useConsultDraft';

export default function PharmacyStep() {
	const router = useRouter();
	const { pharmacy, setPharmacy } = useConsultDraft();

	function handleSelect(selectedPharmacy) {
		setPharmacy(selectedPharmacy);
		router.navigate('/consult/new/review');
	}

	return (
		<IntakeStep step="pharmacy">
			<PharmacyPicker currentPharmacy={pharmacy} onSelect={handleSelect} />
		</IntakeStep>
	);
}
