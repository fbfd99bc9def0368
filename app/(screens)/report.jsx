import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import Button from '@/components/ui/button';
import ListGroup from '@/components/ui/list-group';
import Notice from '@/components/ui/notice';
import RadioRow from '@/components/ui/radio-row';
import SwitchRow from '@/components/ui/switch-row';
import Text from '@/components/ui/text';
import { useServices } from '@/context/ServicesProvider';
import { useToday } from '@/hooks/useToday';
import { buildReport, DEFAULT_REPORT_OPTIONS } from '@/lib/report/buildReport';
import { renderReport } from '@/lib/report/renderReport';
import { selectBirthControls } from '@/store/birthControlsSlice';
import { selectDayLogs } from '@/store/dayLogsSlice';
import { selectSettings } from '@/store/settingsSlice';

const MONTH_COUNTS = [3, 6, 12, null];
const OPTIONAL_PARTS = ['includesBirthControl', 'includesSex', 'includesNotes'];

export default function ReportScreen() {
	const { t } = useTranslation();
	const { files } = useServices();
	const today = useToday();
	const dayLogs = useSelector(selectDayLogs);
	const birthControls = useSelector(selectBirthControls);
	const settings = useSelector(selectSettings);
	const [options, setOptions] = useState({
		...DEFAULT_REPORT_OPTIONS,
		// A category that is turned off stays out of sight.
		includesBirthControl: settings.trackedCategories.includes('birthControl'),
	});
	const report = useMemo(
		() => buildReport({ dayLogs, birthControls, settings, today }, options),
		[dayLogs, birthControls, settings, today, options],
	);
	const mutation = useMutation({
		mutationFn: () =>
			files.sharePdf({ name: `sorrel-report-${today}.pdf`, html: renderReport(report) }),
	});

	const footer = (
		<>
			{mutation.isError && <Notice tone="danger" message={t('report.failure')} />}
			<Button
				icon="share-outline"
				label={t('report.create')}
				isLoading={mutation.isPending}
				onPress={() => mutation.mutate()}
			/>
		</>
	);

	return (
		<Screen title={t('report.title')} footer={footer}>
			<Text className="text-muted">{t('report.intro')}</Text>
			<ListGroup
				title={t('report.rangeTitle')}
				footnote={t('report.dayCount', { count: report.dayCount })}
			>
				{MONTH_COUNTS.map((monthCount) => (
					<RadioRow
						key={String(monthCount)}
						title={monthCount ? t('report.lastMonths', { monthCount }) : t('report.wholeHistory')}
						isSelected={monthCount === options.monthCount}
						onPress={() => setOptions({ ...options, monthCount })}
					/>
				))}
			</ListGroup>
			<ListGroup title={t('report.partsTitle')} footnote={t('report.partsHint')}>
				{OPTIONAL_PARTS.map((name) => (
					<SwitchRow
						key={name}
						title={t(`report.parts.${name}`)}
						isOn={options[name]}
						onChange={(isOn) => setOptions({ ...options, [name]: isOn })}
					/>
				))}
			</ListGroup>
		</Screen>
	);
}
