import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ConsultRow from '@/components/consult/ConsultRow';
import Screen from '@/components/layout/Screen';
import QueryView from '@/components/network/QueryView';
import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import ListGroup from '@/components/ui/list-group';
import { useConsults } from '@/hooks/consults/useConsults';

export default function ConsultsScreen() {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.list' });
	const router = useRouter();
	const query = useConsults();

	function renderConsults(consults) {
		if (consults.length === 0) {
			return <EmptyState icon="medkit" title={t('emptyTitle')} message={t('emptyMessage')} />;
		}
		return (
			<ListGroup>
				{consults.map((consult) => (
					<ConsultRow key={consult.id} consult={consult} />
				))}
			</ListGroup>
		);
	}

	return (
		<Screen
			title={t('title')}
			footer={<Button label={t('start')} onPress={() => router.push('/consult/new')} />}
		>
			<QueryView query={query}>{renderConsults}</QueryView>
		</Screen>
	);
}
