import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Screen from '@/components/layout/Screen';
import Logo from '@/components/onboarding/Logo';
import Button from '@/components/ui/button';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import { useConfirm } from '@/context/ConfirmContext';

const HIGHLIGHTS = [
	{ name: 'predictions', icon: 'calendar', tone: 'period' },
	{ name: 'privacy', icon: 'lock-closed', tone: 'primary' },
	{ name: 'free', icon: 'heart', tone: 'fertile' },
];

export default function WelcomeScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const confirm = useConfirm();

	async function continueAnonymously() {
		const isConfirmed = await confirm({
			title: t('onboarding.noRecovery.title'),
			message: t('onboarding.noRecovery.message'),
			confirmLabel: t('onboarding.noRecovery.confirm'),
		});
		if (isConfirmed) router.push('/storage');
	}

	return (
		<Screen
			hasBackButton={false}
			footer={
				<>
					<Button label={t('onboarding.welcome.anonymous')} onPress={continueAnonymously} />
					<Button
						variant="secondary"
						label={t('onboarding.welcome.email')}
						onPress={() => router.push('/sign-in')}
					/>
					<Button
						variant="ghost"
						label={t('onboarding.welcome.invite')}
						onPress={() => router.push('/invite')}
					/>
				</>
			}
		>
			<View className="grow items-center justify-center gap-2">
				<Logo />
				<Text variant="largeTitle">{t('common.appName')}</Text>
				<Text className="text-center text-muted">{t('onboarding.welcome.tagline')}</Text>
			</View>
			<ListGroup>
				{HIGHLIGHTS.map(({ name, icon, tone }) => (
					<ListRow key={name} icon={icon} tone={tone} title={t(`onboarding.welcome.${name}`)} />
				))}
			</ListGroup>
		</Screen>
	);
}
