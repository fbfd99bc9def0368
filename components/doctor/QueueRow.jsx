import { differenceInMinutes } from 'date-fns';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { claimConsult } from '@/api/doctors';
import RequestButton from '@/components/consult/RequestButton';
import ListRow from '@/components/ui/list-row';
import { REASON_STYLES } from '@/constants/consult';
import { US_STATES } from '@/constants/usStates';

/** @param {{ consult: import('@/api/client').Schemas['QueuedConsult'], now: number }} props */
export default function QueueRow({ consult, now }) {
	const { t } = useTranslation();
	const router = useRouter();
	const reason = t(`consult.reasons.${consult.reason}`);
	const stateName = US_STATES[consult.state];
	const minuteCount = Math.max(0, differenceInMinutes(now, consult.queuedAt));

	return (
		<ListRow
			{...REASON_STYLES[consult.reason]}
			title={reason}
			subtitle={t('doctor.queue.waitTime', { stateName, count: minuteCount })}
			accessory={
				<RequestButton
					feature="doctor"
					label={t('doctor.queue.claim')}
					aria-label={t('doctor.queue.claimLabel', { reason, stateName })}
					sendRequest={(client) => claimConsult(client, consult.id)}
					onSuccess={() => router.navigate(`/doctor/${consult.id}`)}
				/>
			}
		/>
	);
}
