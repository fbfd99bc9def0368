import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useConfirm } from '@/context/ConfirmContext';
import { useServices } from '@/context/ServicesProvider';
import { isIntervalMethod } from '@/lib/birthControl/methods';
import { shiftDate } from '@/lib/dates';
import { formatMediumDate } from '@/lib/formatDates';
import { toZonedDateTime } from '@/lib/timeZones';
import { takeDose } from '@/store/doseActions';

/**
 * @param {import('@/store/birthControlsSlice').BirthControl} method
 * @returns {(dose: import('@/store/doseActions').DoseKey) => Promise<void>} Checks a dose. For an
 *   interval method it asks first, since a stray tap would move the due date by months or years.
 */
export function useCheckDose(method) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const { haptics } = useServices();

	function confirmRenewal() {
		const today = toZonedDateTime(Date.now(), method.timeZone).date;
		const date = formatMediumDate(shiftDate(today, method.scheduleDays));
		return confirm({
			title: t('birthControl.renew.title'),
			message: t('birthControl.renew.message', { date }),
			confirmLabel: t('birthControl.renew.confirm'),
		});
	}

	return async function checkDose(dose) {
		if (isIntervalMethod(method) && !(await confirmRenewal())) return;
		dispatch(takeDose(dose));
		await haptics.playSuccess();
	};
}
