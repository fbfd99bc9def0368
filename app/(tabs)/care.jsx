import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import DoctorCard from '@/components/consult/DoctorCard';
import TabScreen from '@/components/layout/TabScreen';
import TimerLink from '@/components/timer/TimerLink';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { useIsBirthControlVisible } from '@/hooks/reminders/useIsBirthControlVisible';

function CareLink({ name, href, ...rowProps }) {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<ListRow
			title={t(`care.${name}.title`)}
			subtitle={t(`care.${name}.hint`)}
			onPress={() => router.push(href)}
			{...rowProps}
		/>
	);
}

export default function CareScreen() {
	const { t } = useTranslation();
	const isBirthControlVisible = useIsBirthControlVisible();

	return (
		<TabScreen title={t('common.tabs.care')}>
			<DoctorCard />
			<ListGroup>
				<CareLink name="assistant" icon="chatbubble-ellipses" tone="pms" href="/assistant" />
				<CareLink name="assessment" icon="clipboard" tone="pms" href="/assessment" />
			</ListGroup>
			<ListGroup footnote={t('care.emergency')}>
				{isBirthControlVisible && (
					<CareLink
						name="birthControl"
						icon="shield-checkmark"
						tone="fertile"
						href="/birth-control"
					/>
				)}
				<TimerLink />
			</ListGroup>
		</TabScreen>
	);
}
