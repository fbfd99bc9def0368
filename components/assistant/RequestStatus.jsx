import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { useTheme } from '@/context/ThemeProvider';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/locales/getErrorMessage';

/**
 * Shown below a question that has no answer yet.
 *
 * @param {{ request: ReturnType<typeof import('@/hooks/assistant/useAnswerRequest').useAnswerRequest> }} props
 */
export default function RequestStatus({ request: { isPending, error, retryQuestion } }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const isOnline = useIsOnline();

	if (isPending) {
		return (
			<View className="self-start rounded-2xl rounded-bl-md bg-card px-5 py-3">
				<ActivityIndicator aria-label={t('assistant.pending')} color={colors.muted} />
			</View>
		);
	}
	return (
		<Notice
			tone="warning"
			title={error && isOnline ? getErrorMessage(error) : t('assistant.unanswered')}
			message={t('care.emergency')}
		>
			<Button
				variant="surface"
				label={t('common.retry')}
				disabled={!isOnline}
				onPress={retryQuestion}
			/>
		</Notice>
	);
}
