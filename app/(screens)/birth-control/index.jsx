import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import CurrentPack from '@/components/birthControl/CurrentPack';
import DoseAlert from '@/components/birthControl/DoseAlert';
import DoseStatus from '@/components/birthControl/DoseStatus';
import MethodCard from '@/components/birthControl/MethodCard';
import TimeZoneNotice from '@/components/birthControl/TimeZoneNotice';
import Screen from '@/components/layout/Screen';
import ScrollBody from '@/components/layout/ScrollBody';
import ExactAlarmNotice from '@/components/reminders/ExactAlarmNotice';
import PermissionNotice from '@/components/reminders/PermissionNotice';
import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import FloatingAddButton from '@/components/ui/floating-add-button';
import { useMethodSummaries } from '@/hooks/reminders/useMethodSummaries';
import { selectBirthControls } from '@/store/birthControlsSlice';

function ActiveMethod({ summary }) {
	const { method } = summary;
	return (
		<>
			<DoseAlert summary={summary} />
			<MethodCard method={method}>
				<DoseStatus summary={summary} />
				{method.type === 'pill' && <CurrentPack method={method} />}
			</MethodCard>
			<TimeZoneNotice summary={summary} />
		</>
	);
}

export default function BirthControlScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const methods = useSelector(selectBirthControls);
	const summaries = useMethodSummaries();
	const openEditor = () => router.push('/birth-control-method');

	if (methods.length === 0) {
		return (
			<Screen title={t('birthControl.title')}>
				<EmptyState
					icon="shield-checkmark"
					tone="fertile"
					title={t('birthControl.empty.title')}
					message={t('birthControl.empty.message')}
				>
					<Button label={t('birthControl.add')} onPress={openEditor} />
				</EmptyState>
			</Screen>
		);
	}

	return (
		<Screen title={t('birthControl.title')} isScrollable={false}>
			<ScrollBody>
				{summaries.length > 0 && (
					<>
						<PermissionNotice />
						<ExactAlarmNotice />
					</>
				)}
				{summaries.map((summary) => (
					<ActiveMethod key={summary.method.id} summary={summary} />
				))}
				{methods
					.filter((method) => !method.active)
					.map((method) => (
						<MethodCard key={method.id} method={method} />
					))}
				{/* Keeps the last card clear of the floating button. */}
				<View className="h-14" />
			</ScrollBody>
			<FloatingAddButton label={t('birthControl.add')} onPress={openEditor} />
		</Screen>
	);
}
