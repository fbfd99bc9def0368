import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/empty-state';
import { selectStartPath } from '@/store/selectors/startPath';

export default function NotFoundScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const startPath = useSelector(selectStartPath);
	return (
		<Screen hasBackButton={false}>
			<EmptyState
				icon="link"
				title={t('common.notFound.title')}
				message={t('common.notFound.message')}
			>
				<Button label={t('common.notFound.action')} onPress={() => router.replace(startPath)} />
			</EmptyState>
		</Screen>
	);
}
