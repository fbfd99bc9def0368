import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import { getRecoveryMessage } from '@/components/lock/getRecoveryMessage';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Notice from '@/components/ui/notice';
import SwitchRow from '@/components/ui/switch-row';
import { useIsBiometricsAvailable } from '@/hooks/lock/useBiometrics';
import { selectAppLock, selectIsAppLockEnabled, updateAppLock } from '@/store/appLockSlice';
import { selectProfile } from '@/store/profileSlice';

export default function AppLockScreen() {
	const { t } = useTranslation(undefined, { keyPrefix: 'lock' });
	const router = useRouter();
	const dispatch = useDispatch();
	const profile = useSelector(selectProfile);
	const isEnabled = useSelector(selectIsAppLockEnabled);
	const { isBiometricsEnabled } = useSelector(selectAppLock);
	const isBiometricsAvailable = useIsBiometricsAvailable();

	function setBiometricsEnabled(isOn) {
		if (isOn) router.navigate('/pin?task=biometrics');
		else dispatch(updateAppLock({ isBiometricsEnabled: false }));
	}

	return (
		<Screen title={t('title')}>
			<ListGroup footnote={t('description', { context: Platform.OS })}>
				<SwitchRow
					icon="lock-closed"
					title={t('enable')}
					isOn={isEnabled}
					onChange={(isOn) => router.navigate(isOn ? '/pin' : '/pin?task=disable')}
				/>
				{isEnabled && (
					<ListRow icon="keypad" title={t('changePin')} onPress={() => router.navigate('/pin')} />
				)}
			</ListGroup>
			{isEnabled && (
				<ListGroup
					footnote={t(isBiometricsAvailable ? 'biometrics.warning' : 'biometrics.unavailable')}
				>
					<SwitchRow
						icon="finger-print"
						title={t('biometrics.action')}
						isOn={isBiometricsEnabled}
						disabled={!isBiometricsAvailable && !isBiometricsEnabled}
						onChange={setBiometricsEnabled}
					/>
				</ListGroup>
			)}
			<Notice
				tone="warning"
				icon="key"
				title={t('recovery.title')}
				message={getRecoveryMessage(profile)}
			/>
		</Screen>
	);
}
