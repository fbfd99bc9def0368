import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import OverlayLayer from '@/components/ui/overlay-layer';
import { showToast } from '@/components/ui/toast';
import { CoverContext } from '@/context/CoverContext';
import { useServices } from '@/context/ServicesProvider';
import ThemeProvider from '@/context/ThemeProvider';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { selectIsAppLockEnabled } from '@/store/appLockSlice';

import LockScreen from './LockScreen';

/**
 * Covers `children` at launch and whenever the app leaves the foreground. They stay mounted, so
 * unsaved forms and background tasks survive.
 *
 * @param {Parameters<typeof ThemeProvider>[0]} props
 */
export default function AppLockGate({ appearance, children }) {
	const { t } = useTranslation();
	const { screenPrivacy } = useServices();
	const isEnabled = useSelector(selectIsAppLockEnabled);
	const [isLocked, setIsLocked] = useState(isEnabled);
	const [appState, setAppState] = useState('active');
	// Erasing the phone from the lock screen turns the lock off.
	if (isLocked && !isEnabled) setIsLocked(false);

	useAppStateChange((nextAppState) => {
		setAppState(nextAppState);
		if (nextAppState === 'background') setIsLocked(isEnabled);
	});

	useEffect(() => {
		screenPrivacy
			.setPreviewHidden(isEnabled)
			.catch(() => showToast(t('lock.previewFailure'), 'error'));
	}, [screenPrivacy, isEnabled, t]);

	// iOS is inactive in the app switcher, where the native blur misses sheets and dialogs.
	const isCovered = isLocked || (isEnabled && appState === 'inactive');

	return (
		<>
			<View
				// Without it, the changing props would make React Native reparent the native screens.
				collapsable={false}
				aria-hidden={isCovered}
				style={{ flex: 1, pointerEvents: isCovered ? 'none' : 'auto' }}
			>
				<CoverContext value={isCovered}>{children}</CoverContext>
			</View>
			{isCovered && (
				<OverlayLayer>
					<View style={StyleSheet.absoluteFill}>
						<ThemeProvider appearance={appearance}>
							{isLocked && (
								<LockScreen
									isInForeground={appState !== 'background'}
									onUnlock={() => setIsLocked(false)}
								/>
							)}
						</ThemeProvider>
					</View>
				</OverlayLayer>
			)}
		</>
	);
}
