import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Card from '@/components/ui/card';
import IconTile from '@/components/ui/icon-tile';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import { useConsults } from '@/hooks/consults/useConsults';

import ConsultButton from './ConsultButton';
import ConsultRow from './ConsultRow';

const ENDED_STATUSES = ['closed', 'refunded'];

/** The top of the Care tab: starts a consult, and links to unfinished and past ones. */
export default function DoctorCard() {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult' });
	const router = useRouter();
	const { data: consults = [] } = useConsults();

	return (
		<>
			<Card
				title={t('card.title')}
				subtitle={t('card.subtitle')}
				accessory={<IconTile name="medkit" isLarge />}
			>
				<Text>{t('card.message')}</Text>
				<ConsultButton />
			</Card>
			<ListGroup>
				{consults
					.filter(({ status }) => !ENDED_STATUSES.includes(status))
					.map((consult) => (
						<ConsultRow key={consult.id} consult={consult} isReasonHidden />
					))}
				<ListRow
					icon="document-text"
					title={t('list.title')}
					subtitle={t('list.hint')}
					onPress={() => router.push('/consults')}
				/>
			</ListGroup>
		</>
	);
}
