import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '@/components/ui/icon-button';
import Notice from '@/components/ui/notice';
import { useGoBack } from '@/hooks/useGoBack';

import HeaderBar from './HeaderBar';
import ScrollBody from './ScrollBody';

// An iOS page sheet starts below the status bar, an offset that KeyboardAvoidingView cannot
// measure. On Android a sheet fills the window.
const IS_PAGE_SHEET = Platform.OS === 'ios';

/**
 * The frame of a route that is presented modally.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.action] Shown at the end of the header.
 * @param {string | null} [props.errorMessage] Pinned below the header.
 * @param {import('react').ReactNode} props.children
 */
export default function Sheet({ title, action, errorMessage, children }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const goBack = useGoBack();

	return (
		<View
			className="flex-1 bg-background"
			style={{ paddingTop: IS_PAGE_SHEET ? 0 : insets.top, paddingBottom: insets.bottom }}
		>
			<KeyboardAvoidingView behavior="padding" enabled={!IS_PAGE_SHEET} style={{ flex: 1 }}>
				<HeaderBar
					title={title}
					leading={
						<IconButton icon="close" color="muted" label={t('common.close')} onPress={goBack} />
					}
					trailing={action}
				/>
				{errorMessage ? (
					<Notice tone="danger" message={errorMessage} className="mx-4 mb-2" />
				) : null}
				<ScrollBody automaticallyAdjustKeyboardInsets>{children}</ScrollBody>
			</KeyboardAvoidingView>
		</View>
	);
}
