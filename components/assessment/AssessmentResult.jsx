import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AnswerFooter from '@/components/assistant/AnswerFooter';
import ContactButtons from '@/components/assistant/ContactButtons';
import UrgentCard from '@/components/assistant/UrgentCard';
import Screen from '@/components/layout/Screen';
import Card from '@/components/ui/card';
import IconTile from '@/components/ui/icon-tile';
import Text from '@/components/ui/text';

function FindingList({ findings }) {
	return findings.map(({ title, text }) => (
		<View key={title}>
			<Text variant="label">{title}</Text>
			<Text className="text-sm">{text}</Text>
		</View>
	));
}

/** @param {{ result: import('@/api/client').Schemas['AssessmentResult'] }} props */
export default function AssessmentResult({ result }) {
	const { t } = useTranslation();
	const [urgent, discuss, typical] = ['urgent', 'discuss', 'typical'].map((level) =>
		result.findings.filter((finding) => finding.level === level),
	);

	return (
		<Screen title={t('assessment.result.title')}>
			{urgent.length > 0 && (
				<UrgentCard title={t('assessment.result.urgent')}>
					<FindingList findings={urgent} />
					<ContactButtons contacts={result.contacts} />
				</UrgentCard>
			)}
			{discuss.length > 0 && (
				<Card
					title={t('assessment.result.discuss')}
					accessory={<IconTile name="chatbubbles" tone="warning" />}
				>
					<FindingList findings={discuss} />
				</Card>
			)}
			{typical.length > 0 && (
				<Card
					title={t('assessment.result.typical')}
					accessory={<IconTile name="checkmark" tone="fertile" />}
				>
					<FindingList findings={typical} />
				</Card>
			)}
			<Text variant="secondary">{t('assessment.result.limits')}</Text>
			<AnswerFooter />
		</Screen>
	);
}
