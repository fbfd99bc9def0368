import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import DoctorCard from '@/components/consult/DoctorCard';
import TabScreen from '@/components/layout/TabScreen';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { selectBirthControls } from '@/store/birthControlsSlice';
import { selectIsTracked } from '@/store/settingsSlice';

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
	const isBirthControlVisible = useSelector(
		(state) =>
			selectIsTracked(state, 'birthControl') ||
			selectBirthControls(state).some((method) => method.active),
	);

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
				<CareLink name="timer" icon="timer" tone="period" href="/timer" />
			</ListGroup>
		</TabScreen>
	);
}
