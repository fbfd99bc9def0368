import ConsultLoader from '@/components/consult/ConsultLoader';
import PrescriptionEditor from '@/components/doctor/PrescriptionEditor';

export default function PrescriptionSheet() {
	return (
		<ConsultLoader feature="doctor">
			{(consult) => <PrescriptionEditor consult={consult} />}
		</ConsultLoader>
	);
}
