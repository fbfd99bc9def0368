import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import ConsultButton from '@/components/consult/ConsultButton';
import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { useCheckDose } from '@/hooks/reminders/useCheckDose';
import { useTimeZone } from '@/hooks/useTimeZone';
import { MISSED_AFTER_MS } from '@/lib/birthControl/doses';
import { selectReminderSettings, updateReminderSettings } from '@/store/reminderSettingsSlice';

import { formatDueTime, getMethodName } from './methodText';

function GuidanceButton({ method }) {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<Button
			variant="surface"
			label={t('birthControl.whatToDo')}
			onPress={() => router.push(`/birth-control/${method.id}/guidance`)}
		/>
	);
}

function MissedDoseNotice({ summary: { method, missedDoses }, isDismissible }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const timeZone = useTimeZone();
	const checkDose = useCheckDose(method);
	const { missedDosesDismissedAt } = useSelector(selectReminderSettings);
	const latestDose = missedDoses.at(-1);
	if (isDismissible && latestDose.dueAt + MISSED_AFTER_MS <= missedDosesDismissedAt) return null;

	return (
		<Notice
			tone="danger"
			title={t('birthControl.missed.title', { count: missedDoses.length })}
			message={t('birthControl.missed.message', {
				name: getMethodName(method),
				when: formatDueTime(method, latestDose, timeZone),
			})}
		>
			<GuidanceButton method={method} />
			<ConsultButton reason="birth_control" variant="surface" />
			<View className="-mb-2 flex-row">
				<Button
					variant="dangerGhost"
					className="flex-1 px-1"
					label={t('birthControl.missed.check')}
					onPress={() => checkDose(latestDose)}
				/>
				{isDismissible && (
					<Button
						variant="dangerGhost"
						className="flex-1 px-1"
						label={t('birthControl.missed.dismiss')}
						onPress={() => dispatch(updateReminderSettings({ missedDosesDismissedAt: Date.now() }))}
					/>
				)}
			</View>
		</Notice>
	);
}

/**
 * The banners for a method's missed doses, and for a dose that is late or was checked late.
 *
 * @param {object} props
 * @param {import('@/lib/birthControl/summarizeMethod').MethodSummary} props.summary
 * @param {boolean} [props.isDismissible] Whether the user can hide the misses so far.
 */
export default function DoseAlert({ summary, isDismissible = false }) {
	const { t } = useTranslation();
	const { method, currentDose, missedDoses, wasCheckedLate } = summary;
	const checkDose = useCheckDose(method);
	const isLate = currentDose?.status === 'late';
	const hasMissedDose = missedDoses.length > 0;

	return (
		<>
			{isLate && (
				<Notice
					tone="warning"
					title={t('birthControl.late.title')}
					message={t('birthControl.late.message')}
				>
					<Button label={t('birthControl.taken')} onPress={() => checkDose(currentDose)} />
					<GuidanceButton method={method} />
				</Notice>
			)}
			{hasMissedDose && <MissedDoseNotice summary={summary} isDismissible={isDismissible} />}
			{wasCheckedLate && !isLate && !hasMissedDose && !isDismissible && (
				<Notice tone="warning" message={t('birthControl.checkedLate')}>
					<GuidanceButton method={method} />
				</Notice>
			)}
		</>
	);
}
