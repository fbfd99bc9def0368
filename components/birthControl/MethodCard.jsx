import { useTranslation } from 'react-i18next';

import Card from '@/components/ui/card';
import { REGIMENS_BY_TYPE } from '@/constants/birthControl';
import { formatClockTime } from '@/lib/formatZonedTimes';

import MethodMenu from './MethodMenu';
import { getMethodName } from './methodText';

/**
 * @param {object} props
 * @param {import('@/store/birthControlsSlice').BirthControl} props.method
 * @param {import('react').ReactNode} [props.children]
 */
export default function MethodCard({ method, children }) {
	const { t } = useTranslation();
	const { type, regimen, active, reminderTime } = method;
	const details = [
		REGIMENS_BY_TYPE[type]?.includes(regimen) && t(`birthControl.regimens.${regimen}`),
		active
			? t('birthControl.card.reminder', { time: formatClockTime(reminderTime) })
			: t('birthControl.card.stopped'),
	];

	return (
		<Card
			title={getMethodName(method)}
			subtitle={details.filter(Boolean).join(' · ')}
			accessory={<MethodMenu method={method} />}
		>
			{children}
		</Card>
	);
}
