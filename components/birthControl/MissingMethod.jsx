import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/empty-state';

/** Shown when a route's `id` names no method. */
export default function MissingMethod() {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon="help-circle"
			title={t('birthControl.missing.title')}
			message={t('birthControl.missing.message')}
		/>
	);
}
