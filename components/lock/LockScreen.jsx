import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import ScrollBody from '@/components/layout/ScrollBody';
import Button from '@/components/ui/button';
import { useBiometricsPrompt, useIsBiometricsAvailable } from '@/hooks/lock/useBiometrics';
import { clearFailedAttempts, selectAppLock } from '@/store/appLockSlice';

import CurrentPinPrompt from './CurrentPinPrompt';
import ForgottenPinHelp from './ForgottenPinHelp';
import PinKey from './PinKey';

/** @param {{ isInForeground: boolean, onUnlock: () => void }} props */
export default function LockScreen({ isInForeground, onUnlock }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const dispatch = useDispatch();
	const { isBiometricsEnabled } = useSelector(selectAppLock);
	const canUseBiometrics = useIsBiometricsAvailable() && isBiometricsEnabled;
	const [isHelpOpen, setIsHelpOpen] = useState(false);
	const { mutate: promptBiometrics } = useBiometricsPrompt(() => {
		dispatch(clearFailedAttempts());
		onUnlock();
	});

	useEffect(() => {
		if (canUseBiometrics && isInForeground) promptBiometrics();
	}, [canUseBiometrics, isInForeground, promptBiometrics]);

	useEffect(() => {
		Keyboard.dismiss();
		// Android's back button would otherwise navigate the covered screens.
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			if (isHelpOpen) setIsHelpOpen(false);
			else BackHandler.exitApp();
			return true;
		});
		return () => subscription.remove();
	}, [isHelpOpen]);

	return (
		<View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
			<ScrollBody>
				{isHelpOpen && <ForgottenPinHelp onCancel={() => setIsHelpOpen(false)} />}
				{/* The prompt stays mounted, so that reading the help does not restart its delay. */}
				<View className="grow" style={{ display: isHelpOpen ? 'none' : 'flex' }}>
					<CurrentPinPrompt
						title={t('lock.enterPin')}
						onVerified={onUnlock}
						extraKey={
							canUseBiometrics && (
								<PinKey
									icon="finger-print"
									label={t('lock.biometrics.action')}
									onPress={() => promptBiometrics()}
								/>
							)
						}
					/>
					<Button
						variant="ghost"
						label={t('lock.forgot.title')}
						onPress={() => setIsHelpOpen(true)}
					/>
				</View>
			</ScrollBody>
		</View>
	);
}
