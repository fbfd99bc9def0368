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
 * @param {{ deniedMessage?: string, children?: import('react').ReactNode }} props `children` are
 *   further buttons.
 */
export default function PermissionNotice({ deniedMessage, children }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { notifications } = useServices();
	const permission = useSelector(selectNotificationPermission);
	const hasSchedulingFailed = useSelector(selectHasSchedulingFailed);

	if (permission !== 'denied' && permission !== 'undetermined') {
		if (!hasSchedulingFailed) return null;
		return (
			<Notice
				tone="danger"
				title={t('reminders.failure.title')}
				message={t('reminders.failure.message')}
			/>
		);
	}

	const isDenied = permission === 'denied';
	const { title, message, action } = t(`reminders.permission.${permission}`, {
		returnObjects: true,
	});
	return (
		<Notice
			tone={isDenied ? 'warning' : 'primary'}
			icon={isDenied ? 'notifications-off' : 'notifications'}
			title={title}
			message={isDenied ? (deniedMessage ?? message) : message}
		>
			<Button
				variant="surface"
				label={action}
				onPress={() =>
					isDenied ? notifications.openSettings() : dispatch(requestNotificationPermission())
				}
			/>
			{children}
		</Notice>
	);
}
