import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import WriteFailureNotice from '@/components/storage/WriteFailureNotice';
import IconButton from '@/components/ui/icon-button';
import { useGoBack } from '@/hooks/useGoBack';
import { mergeClassNames } from '@/lib/mergeClassNames';

import HeaderBar from './HeaderBar';
import ScrollBody from './ScrollBody';

/**
 * The frame of a pushed screen. It stays clear of the system bars and the keyboard.
 *
 * @param {object} props
 * @param {string} [props.title]
 * @param {boolean} [props.hasBackButton]
 * @param {import('react').ReactNode} [props.actions] Shown at the end of the header.
 * @param {import('react').ReactNode} [props.footer] Pinned below the content.
 * @param {boolean} [props.isScrollable] False when `children` is a list that scrolls by itself.
 * @param {string} [props.className]
 * @param {import('react').ReactNode} props.children
 */
export default function Screen({
	title,
	hasBackButton = true,
	actions,
	footer,
	isScrollable = true,
	className,
	children,
}) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const goBack = useGoBack();
	const backButton = <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />;

	return (
		<View
			className={mergeClassNames('flex-1 bg-background', className)}
			style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
		>
			<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
				<HeaderBar title={title} leading={hasBackButton && backButton} trailing={actions} />
				<WriteFailureNotice />
				{isScrollable ? (
					<ScrollBody>{children}</ScrollBody>
				) : (
					<View className="flex-1">{children}</View>
				)}
				{footer ? <View className="gap-2 px-4 pb-4 pt-2">{footer}</View> : null}
			</KeyboardAvoidingView>
		</View>
	);
}
