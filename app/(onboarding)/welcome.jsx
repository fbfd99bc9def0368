import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import DeletionNotice from '@/components/account/DeletionNotice';
import ScrollBody from '@/components/layout/ScrollBody';
import Logo from '@/components/onboarding/Logo';
import WelcomeActions from '@/components/onboarding/WelcomeActions';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Notice from '@/components/ui/notice';
import Text from '@/components/ui/text';
import { selectHasRetainedRecords, selectProfile } from '@/store/profileSlice';

const HIGHLIGHTS = [
	{ name: 'predictions', icon: 'calendar', tone: 'period' },
	{ name: 'privacy', icon: 'lock-closed', tone: 'primary' },
	{ name: 'free', icon: 'heart', tone: 'fertile' },
];

export default function WelcomeScreen() {
	const { t } = useTranslation();
	const { isSessionExpired } = useSelector(selectProfile);
	const hasRetainedRecords = useSelector(selectHasRetainedRecords);

	return (
		<SafeAreaView style={{ flex: 1 }}>
			<ScrollBody>
				<DeletionNotice />
				{isSessionExpired && (
					<Notice
						tone="warning"
						title={t('account.expired.title')}
						message={t(
							hasRetainedRecords ? 'account.expired.retainedMessage' : 'account.expired.message',
						)}
					/>
				)}
				<View className="grow items-center justify-center gap-2">
					<Logo />
					<Text variant="largeTitle">{t('common.appName')}</Text>
					<Text className="max-w-64 text-center text-muted">{t('onboarding.welcome.tagline')}</Text>
				</View>
				{!isSessionExpired && (
					<ListGroup>
						{HIGHLIGHTS.map(({ name, icon, tone }) => (
							<ListRow key={name} icon={icon} tone={tone} title={t(`onboarding.welcome.${name}`)} />
						))}
					</ListGroup>
				)}
			</ScrollBody>
			<View className="gap-2 px-4 py-2">
				<WelcomeActions />
			</View>
		</SafeAreaView>
	);
}
