import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';
import Card from '@/components/ui/card';
import IconTile from '@/components/ui/icon-tile';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';

const BENEFIT_ICONS = { visits: 'medkit', logs: 'cloud', keep: 'checkmark-circle' };

/** Explains what an anonymous user risks, and offers the upgrade. */
export default function AnonymousAccountDetails() {
	const { t } = useTranslation(undefined, { keyPrefix: 'account.anonymous' });
	const router = useRouter();

	return (
		<>
			<Card title={t('title')} accessory={<IconTile name="eye-off" tone="pms" />}>
				<Text className="text-muted">{t('message')}</Text>
				<Button label={t('addEmail')} onPress={() => router.push('/add-email')} />
			</Card>
			<ListGroup title={t('benefitsTitle')}>
				{Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
					<ListRow key={name} icon={icon} title={t(name)} />
				))}
			</ListGroup>
		</>
	);
}
