import { useTranslation } from 'react-i18next';

import SignOutButton from '@/components/account/SignOutButton';
import AssignedConsultRow from '@/components/doctor/AssignedConsultRow';
import QueueRow from '@/components/doctor/QueueRow';
import TabScreen from '@/components/layout/TabScreen';
import QueryView from '@/components/network/QueryView';
import EmptyState from '@/components/ui/empty-state';
import ListGroup from '@/components/ui/list-group';
import Notice from '@/components/ui/notice';
import { useWorklist } from '@/hooks/consults/useDoctorQueries';
import { useIsOnline } from '@/hooks/useIsOnline';

export default function QueueScreen() {
	const { t } = useTranslation(undefined, { keyPrefix: 'doctor.queue' });
	const isOnline = useIsOnline();
	const query = useWorklist();

	return (
		<TabScreen title={t('title')} actions={<SignOutButton />}>
			<QueryView query={query} feature="doctor">
				{({ queue, assignedConsults }) => (
					<>
						{(!isOnline || query.isError) && (
							<Notice tone="warning" icon="cloud-offline" message={t('stale')} />
						)}
						{assignedConsults.length > 0 && (
							<ListGroup title={t('assigned')}>
								{assignedConsults.map((consult) => (
									<AssignedConsultRow key={consult.id} consult={consult} />
								))}
							</ListGroup>
						)}
						{queue.length > 0 ? (
							<ListGroup title={t('waiting')} footnote={t('claimHint')}>
								{queue.map((consult) => (
									<QueueRow key={consult.id} consult={consult} now={query.dataUpdatedAt} />
								))}
							</ListGroup>
						) : (
							<EmptyState
								icon="checkmark-done"
								tone="fertile"
								title={t('emptyTitle')}
								message={t('emptyMessage')}
							/>
						)}
					</>
				)}
			</QueryView>
		</TabScreen>
	);
}
