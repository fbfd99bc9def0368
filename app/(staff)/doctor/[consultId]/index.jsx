import ConsultLoader from '@/components/consult/ConsultLoader';
import DoctorChat from '@/components/doctor/DoctorChat';

export default function DoctorChatScreen() {
	return (
		<ConsultLoader feature="doctor">{(consult) => <DoctorChat consult={consult} />}</ConsultLoader>
	);
}
