import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';

import Screen from './Screen';

/**
 * Replaces a screen that threw while rendering. The store and the other screens keep working.
 *
 * @param {import('expo-router').ErrorBoundaryProps} props
 */
export default function RenderFailureScreen({ retry }) {
	const { t } = useTranslation();
	return (
		<Screen>
			<EmptyState
				icon="alert-circle"
				tone="danger"
				title={t('common.renderFailure.title')}
				message={t('common.renderFailure.message')}
			>
				<Button label={t('common.retry')} onPress={retry} />
			</EmptyState>
		</Screen>
	);
}
