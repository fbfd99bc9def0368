import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';

/** @param {{ email: string, storageMode: 'local' | 'remote' }} props */
export default function EmailAccountDetails({ email, storageMode }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'account.signedIn' });
	const router = useRouter();

	return (
		<ListGroup footnote={t(`${storageMode}Note`)}>
			<ListRow icon="mail" tone="pms" title={t('title')} subtitle={email} />
			<ListRow
				icon="cloud"
				title={t('storage')}
				value={t(storageMode)}
				onPress={() => router.push('/storage-settings')}
			/>
		</ListGroup>
	);
}
