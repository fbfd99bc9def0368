import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ScrollBody from '@/components/layout/ScrollBody';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import { useQuickPrompts } from '@/hooks/assistant/useQuickPrompts';

import PromptList from './PromptList';
import SummaryLink from './SummaryLink';

/**
 * Shown until the first message.
 *
 * @param {{ isSendDisabled: boolean, onSend: (text: string) => void }} props
 */
export default function AssistantIntro({ isSendDisabled, onSend }) {
	const { t } = useTranslation();
	const router = useRouter();
	const prompts = useQuickPrompts();

	return (
		<ScrollBody>
			<View className="gap-1">
				<Text variant="title">{t('assistant.intro.title')}</Text>
				<Text className="text-muted">{t('assistant.intro.message')}</Text>
			</View>
			<PromptList prompts={prompts} isDisabled={isSendDisabled} onSend={onSend} />
			<ListGroup footnote={t('care.emergency')}>
				<ListRow
					icon="clipboard"
					tone="pms"
					title={t('care.assessment.title')}
					subtitle={t('care.assessment.hint')}
					onPress={() => router.push('/assessment')}
				/>
				<SummaryLink />
			</ListGroup>
		</ScrollBody>
	);
}
