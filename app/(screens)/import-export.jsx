import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import Icon from '@/components/ui/icon';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Notice from '@/components/ui/notice';
import { useServices } from '@/context/ServicesProvider';
import { useTheme } from '@/context/ThemeProvider';
import { useIsOnline } from '@/hooks/useIsOnline';
import { selectProfile } from '@/store/profileSlice';
import { shareBackup, shareDayLogCsv } from '@/store/transfer/exportActions';

const EXPORT_FORMATS = [
	{ name: 'backup', icon: 'archive', tone: 'fertile', shareFile: shareBackup },
	{ name: 'csv', icon: 'grid', tone: 'pms', shareFile: shareDayLogCsv },
];

export default function ImportExportScreen() {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { healthStore } = useServices();
	const router = useRouter();
	const dispatch = useDispatch();
	const isOnline = useIsOnline();
	const hasAccount = useSelector(selectProfile).userId !== null;
	const mutation = useMutation({ mutationFn: ({ shareFile }) => dispatch(shareFile()) });
	const isAccountMissing = Boolean(mutation.data?.isAccountMissing);

	return (
		<Screen title={t('settings.links.transfer')}>
			{mutation.isError && <Notice tone="danger" message={t('transfer.export.failure')} />}
			{isAccountMissing && (
				<Notice
					tone="warning"
					title={t('transfer.export.incompleteTitle')}
					message={t('transfer.export.incomplete')}
				/>
			)}
			{hasAccount && !isOnline && !isAccountMissing && (
				<Notice
					tone="warning"
					icon="cloud-offline"
					title={t('common.offline.title')}
					message={t('transfer.export.offline')}
				/>
			)}
			<ListGroup title={t('transfer.export.importTitle')}>
				<ListRow
					icon="download"
					title={t('transfer.link.title')}
					subtitle={t('transfer.link.hint', {
						healthStore: t(`transfer.formats.${healthStore.name}`),
					})}
					onPress={() => router.push('/import')}
				/>
			</ListGroup>
			<ListGroup title={t('transfer.export.title')} footnote={t('transfer.export.footnote')}>
				{EXPORT_FORMATS.map((format) => (
					<ListRow
						key={format.name}
						icon={format.icon}
						tone={format.tone}
						title={t(`transfer.export.${format.name}`)}
						subtitle={t(`transfer.export.${format.name}Hint`)}
						accessory={
							mutation.isPending && mutation.variables === format ? (
								<ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
							) : (
								<Icon name="share-outline" color="primary" />
							)
						}
						disabled={mutation.isPending}
						onPress={() => mutation.mutate(format)}
					/>
				))}
			</ListGroup>
		</Screen>
	);
}
