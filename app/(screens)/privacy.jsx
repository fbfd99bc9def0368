import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import DeleteAllButton from '@/components/account/DeleteAllButton';
import Screen from '@/components/layout/Screen';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Notice from '@/components/ui/notice';
import { selectProfile } from '@/store/profileSlice';

const ONLINE_FEATURES = [
	{ name: 'sharing', icon: 'people', tone: 'fertile' },
	{ name: 'assistant', icon: 'chatbubbles', tone: 'pms' },
	{ name: 'consult', icon: 'medkit', tone: 'primary' },
	{ name: 'shop', icon: 'bag-handle', tone: 'warning' },
	{ name: 'payment', icon: 'card', tone: 'primary' },
	{ name: 'email', icon: 'mail', tone: 'primary' },
];

const CONTROLS = [
	{ name: 'storage', icon: 'cloud', href: '/storage-settings' },
	{ name: 'lock', icon: 'lock-closed', href: '/app-lock' },
	{ name: 'export', icon: 'download', href: '/import-export' },
];

export default function PrivacyScreen() {
	const { t } = useTranslation(undefined, { keyPrefix: 'privacy' });
	const router = useRouter();
	const { storageMode, userId } = useSelector(selectProfile);
	const serverContent = storageMode === 'local' && userId === null ? 'empty' : storageMode;

	return (
		<Screen title={t('title')}>
			<Notice
				tone="fertile"
				icon="shield-checkmark"
				title={t('policy.title')}
				message={t('policy.message')}
			/>
			<ListGroup title={t('stored.title')} footnote={t('stored.disclosure')}>
				<ListRow
					icon="phone-portrait"
					title={t('stored.phone.title')}
					subtitle={t('stored.phone.description')}
				/>
				<ListRow
					icon="server"
					title={t('stored.server.title')}
					subtitle={t(`stored.server.${serverContent}`)}
				/>
			</ListGroup>
			<ListGroup title={t('controls.title')}>
				{CONTROLS.map(({ name, icon, href }) => (
					<ListRow
						key={name}
						icon={icon}
						title={t(`controls.${name}`)}
						onPress={() => router.push(href)}
					/>
				))}
				<DeleteAllButton />
			</ListGroup>
			<ListGroup title={t('sent.title')} footnote={t('sent.footnote')}>
				{ONLINE_FEATURES.map(({ name, icon, tone }) => (
					<ListRow
						key={name}
						icon={icon}
						tone={tone}
						title={t(`sent.${name}.title`)}
						subtitle={t(`sent.${name}.description`)}
					/>
				))}
			</ListGroup>
		</Screen>
	);
}
