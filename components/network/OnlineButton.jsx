import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';
import { useIsOnline } from '@/hooks/useIsOnline';

/**
 * While the phone is offline, the button is disabled and its label says so.
 *
 * @param {Parameters<typeof Button>[0]} props
 */
export default function OnlineButton(props) {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	if (!isOnline) return <Button icon="cloud-offline" label={t('common.offline.title')} disabled />;
	return <Button {...props} />;
}
