import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '@/components/ui/notice';
import {
	listLengthNotices,
	MAX_TYPICAL_PERIOD_DAYS,
	TYPICAL_CYCLE_RANGE,
} from '@/lib/insights/lengthNotices';
import { selectCycleSummary } from '@/store/selectors/cycles';

/** Notices for lengths outside the typical ranges. */
export default function LengthNotices() {
	const { t } = useTranslation();
	const summary = useSelector(selectCycleSummary);
	const limits = { ...TYPICAL_CYCLE_RANGE, maxPeriodDays: MAX_TYPICAL_PERIOD_DAYS };

	return listLengthNotices(summary).map((notice) => (
		<Notice
			key={notice}
			title={t(`insights.notices.${notice}.title`)}
			message={t(`insights.notices.${notice}.message`, limits)}
		/>
	));
}
