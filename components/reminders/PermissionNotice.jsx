import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { useServices } from '@/context/ServicesProvider';
import {
	selectHasSchedulingFailed,
	selectNotificationPermission,
} from '@/store/notificationStatusSlice';
import { requestNotificationPermission } from '@/store/reminderActions';

/**
 * Says why notifications will not arrive, and offers the fix. It renders nothing if they will.
 *
 * @param {{ deniedMessage?: string }} props
 */
export default function PermissionNotice({ deniedMessage }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { notifications } = useServices();
	const permission = useSelector(selectNotificationPermission);
	const hasSchedulingFailed = useSelector(selectHasSchedulingFailed);

	if (permission === 'denied') {
		return (
			<Notice
				tone="warning"
				icon="notifications-off"
				title={t('reminders.permission.denied.title')}
				message={deniedMessage ?? t('reminders.permission.denied.message')}
			>
				<Button
					variant="surface"
					label={t('reminders.permission.denied.action')}
					onPress={() => notifications.openSettings()}
				/>
			</Notice>
		);
	}
	if (permission === 'undetermined') {
		return (
			<Notice
				icon="notifications"
				title={t('reminders.permission.undetermined.title')}
				message={t('reminders.permission.undetermined.message')}
			>
				<Button
					variant="surface"
					label={t('reminders.permission.undetermined.action')}
					onPress={() => dispatch(requestNotificationPermission())}
				/>
			</Notice>
		);
	}
	if (!hasSchedulingFailed) return null;
	return (
		<Notice
			tone="danger"
			title={t('reminders.failure.title')}
			message={t('reminders.failure.message')}
		/>
	);
}
