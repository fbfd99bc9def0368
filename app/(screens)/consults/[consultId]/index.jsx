import ConsultLoader from '@/components/consult/ConsultLoader';
import PaidConsult from '@/components/consult/PaidConsult';
import UnpaidConsult from '@/components/consult/UnpaidConsult';

export default function ConsultScreen() {
	return (
		<ConsultLoader feature="consult">
			{(consult) =>
				consult.status === 'pending_payment' ? (
					<UnpaidConsult consult={consult} />
				) : (
					<PaidConsult consult={consult} />
				)
			}
		</ConsultLoader>
	);
}
