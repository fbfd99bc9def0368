import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import Button from '@/components/ui/button';
import IconTile from '@/components/ui/icon-tile';
import Text from '@/components/ui/text';
import { useCheckDose } from '@/hooks/reminders/useCheckDose';
import { useTimeZone } from '@/hooks/useTimeZone';
import { formatMediumDate } from '@/lib/formatDates';
import { undoDose } from '@/store/doseActions';

import { formatDueTime, getCheckLabel } from './methodText';

function StatusRow({ icon, tone, title, subtitle, children }) {
	return (
		<View className="flex-row items-center gap-3">
			<IconTile name={icon} tone={tone} />
			<View className="flex-1">
				<Text>{title}</Text>
				{subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
			</View>
			{children}
		</View>
	);
}

/**
 * The current dose with its Taken or Undo button, or else the next action.
 *
 * @param {{ summary: import('@/lib/birthControl/summarizeMethod').MethodSummary }} props
 */
export default function DoseStatus({ summary: { method, today, currentDose, nextDose } }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const timeZone = useTimeZone();
	const checkDose = useCheckDose(method);

	function describeDose(key, dose) {
		return dose && t(`birthControl.card.${key}`, { when: formatDueTime(method, dose, timeZone) });
	}

	if (currentDose?.status === 'taken') {
		return (
			<StatusRow
				icon="checkmark-circle"
				tone="fertile"
				title={t('birthControl.card.checked')}
				subtitle={describeDose('nextDue', nextDose)}
			>
				<Button
					variant="ghost"
					label={t('birthControl.undo')}
					onPress={() => dispatch(undoDose(currentDose))}
				/>
			</StatusRow>
		);
	}
	if (currentDose) {
		const { action, status, dueDate } = currentDose;
		const isOverdue = status === 'late' || status === 'missed';
		return (
			<StatusRow
				icon={isOverdue ? 'alert-circle' : 'shield-checkmark'}
				tone={isOverdue ? 'danger' : 'fertile'}
				title={t(`birthControl.actions.${action}`)}
				subtitle={describeDose(status === 'missed' ? 'missedAt' : 'dueAt', currentDose)}
			>
				<Button
					variant={dueDate > today ? 'secondary' : 'primary'}
					label={getCheckLabel(method)}
					onPress={() => checkDose(currentDose)}
				/>
			</StatusRow>
		);
	}
	if (method.type === 'pill' && today >= method.startDate) {
		return (
			<StatusRow
				icon="pause"
				title={t('birthControl.card.hormoneFree')}
				subtitle={describeDose('nextDue', nextDose)}
			/>
		);
	}
	if (!nextDose) {
		return (
			<StatusRow
				icon="calendar"
				title={t('birthControl.card.starts', { date: formatMediumDate(method.startDate) })}
			/>
		);
	}
	return (
		<StatusRow
			icon="calendar"
			title={t('birthControl.card.next', { action: t(`birthControl.actions.${nextDose.action}`) })}
			subtitle={describeDose('dueAt', nextDose)}
		/>
	);
}
