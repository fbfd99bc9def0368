import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import SupportContact from '@/components/account/SupportContact';
import TabScreen from '@/components/layout/TabScreen';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';

const LINK_GROUPS = {
	tracking: [
		{ name: 'sharing', icon: 'people', tone: 'fertile', href: '/sharing' },
		{ name: 'reminders', icon: 'notifications', tone: 'warning', href: '/reminders' },
		{ name: 'cycle', icon: 'sync', tone: 'period', href: '/cycle-settings' },
	],
	data: [
		{ name: 'transfer', icon: 'swap-vertical', tone: 'primary', href: '/import-export' },
		{ name: 'storage', icon: 'cloud', tone: 'primary', href: '/storage-settings' },
		{ name: 'privacy', icon: 'hand-left', tone: 'primary', href: '/privacy' },
		{ name: 'lock', icon: 'lock-closed', tone: 'primary', href: '/app-lock' },
	],
	app: [
		{ name: 'account', icon: 'person', tone: 'pms', href: '/account' },
		{ name: 'appearance', icon: 'contrast', tone: 'pms', href: '/appearance' },
	],
};

export default function MoreScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<TabScreen title={t('common.tabs.more')}>
			{Object.entries(LINK_GROUPS).map(([groupName, links]) => (
				<ListGroup key={groupName} title={t(`settings.groups.${groupName}`)}>
					{links.map(({ name, icon, tone, href }) => (
						<ListRow
							key={name}
							icon={icon}
							tone={tone}
							title={t(`settings.links.${name}`)}
							onPress={() => router.push(href)}
						/>
					))}
				</ListGroup>
			))}
			<SupportContact />
			<Text variant="secondary" className="px-4">
				{t('common.disclaimer')}
			</Text>
		</TabScreen>
	);
}
