import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Screen from '@/components/layout/Screen';
import Notice from '@/components/ui/notice';
import Text from '@/components/ui/text';
import { useConsultDraft } from '@/hooks/consults/useConsultDraft';

const NUMBERED_STEPS = ['reason', 'safety', 'questions', 'patient', 'pharmacy', 'review'];

/**
 * The frame of one step of a new consult.
 *
 * @param {object} props
 * @param {string} props.step A key of `consult.steps`.
 * @param {string | null} [props.errorMessage] Pinned above `footer`.
 * @param {import('react').ReactNode} [props.footer]
 * @param {import('react').ReactNode} props.children
 */
export default function IntakeStep({ step, errorMessage, footer, children }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult.steps' });
	const { reason } = useConsultDraft();
	// A link can open a later step with an empty draft.
	if (reason === null && step !== 'reason') return <Redirect href="/consult/new" />;

	const number = NUMBERED_STEPS.indexOf(step) + 1;
	return (
		<Screen
			title={t('screenTitle')}
			actions={
				number > 0 && (
					<Text variant="secondary" className="pr-2">
						{t('progress', { number, total: NUMBERED_STEPS.length })}
					</Text>
				)
			}
			footer={
				footer && (
					<>
						{errorMessage ? <Notice tone="danger" message={errorMessage} className="p-3" /> : null}
						{footer}
					</>
				)
			}
		>
			<View className="gap-1">
				<Text variant="title">{t(`${step}.title`)}</Text>
				<Text className="text-muted">{t(`${step}.intro`)}</Text>
			</View>
			{children}
		</Screen>
	);
}
