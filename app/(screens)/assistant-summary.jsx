import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import SwitchRow from '@/components/ui/switch-row';
import { useToday } from '@/hooks/useToday';
import { formatDateRange, formatShortDate } from '@/lib/formatDates';
import { selectIsSummaryEnabled, setSummaryEnabled } from '@/store/assistantSettingsSlice';
import { selectAssistantSummary } from '@/store/selectors/assistantSummary';

function listSummaryEntries(summary, t) {
	const { currentCycle, nextPeriod, fertileWindow, pmsStartDate } = summary;
	const valuesByName = {
		cycleCount: String(summary.cycleCount),
		averageCycleLength: t('common.dayCount', { count: summary.averageCycleLength }),
		averagePeriodLength: t('common.dayCount', { count: summary.averagePeriodLength }),
		regularity: t(`insights.regularity.${summary.regularity}.label`),
		predictions: summary.isPaused && t('assistant.summary.paused'),
		lastPeriod: currentCycle && formatShortDate(currentCycle.startDate),
		cycleDay: currentCycle && String(currentCycle.day),
		nextPeriod:
			nextPeriod &&
			t('assistant.summary.dateWithRange', {
				date: formatShortDate(nextPeriod.startDate),
				rangeDays: nextPeriod.rangeDays,
			}),
		fertileWindow: fertileWindow && formatDateRange(fertileWindow),
		ovulation: fertileWindow && formatShortDate(fertileWindow.ovulationDate),
		pms: pmsStartDate && formatShortDate(pmsStartDate),
	};
	return Object.entries(valuesByName).filter(([, value]) => value);
}

export default function AssistantSummaryScreen() {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const today = useToday();
	const isEnabled = useSelector(selectIsSummaryEnabled);
	const summary = useSelector((state) => selectAssistantSummary(state, today));

	return (
		<Screen title={t('assistant.summary.title')}>
			<ListGroup footnote={t('assistant.summary.explanation')}>
				<SwitchRow
					title={t('assistant.summary.switch')}
					isOn={isEnabled}
					onChange={(isOn) => dispatch(setSummaryEnabled(isOn))}
				/>
			</ListGroup>
			<ListGroup title={t(isEnabled ? 'assistant.summary.sent' : 'assistant.summary.notSent')}>
				{listSummaryEntries(summary, t).map(([name, value]) => (
					<ListRow key={name} title={t(`assistant.summary.fields.${name}`)} value={value} />
				))}
			</ListGroup>
		</Screen>
	);
}
