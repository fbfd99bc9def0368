import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '@/components/ui/icon';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { useTheme } from '@/context/ThemeProvider';
import { selectQueuedCount } from '@/store/selectors/sync';
import { selectSyncStatus } from '@/store/syncStatusSlice';

const STEPS_BY_MODE = {
	local: ['connect', 'download', 'verify', 'delete'],
	remote: ['connect', 'download', 'upload'],
};

const STEP_ICONS = {
	connect: 'link',
	download: 'cloud-download',
	upload: 'cloud-upload',
	verify: 'phone-portrait',
	delete: 'trash',
};

/** @param {{ targetMode: 'local' | 'remote' }} props */
export default function SwitchProgress({ targetMode }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const queuedCount = useSelector(selectQueuedCount);
	const steps = STEPS_BY_MODE[targetMode];
	const currentIndex = steps.indexOf(useSelector(selectSyncStatus).step);

	function getProgressProps(step, index) {
		if (index > currentIndex) return { subtitle: t('sync.progress.waiting') };
		if (index < currentIndex) {
			const accessory = <Icon name="checkmark-circle" size={26} color="fertile" />;
			return { subtitle: t('common.done'), accessory };
		}
		const subtitle =
			step === 'upload'
				? t('sync.progress.remaining', { count: queuedCount })
				: t('sync.progress.running');
		return { subtitle, accessory: <ActivityIndicator aria-hidden color={colors.primary} /> };
	}

	return (
		<ListGroup title={t(`sync.switch.${targetMode}.progress`)} footnote={t('sync.progress.hint')}>
			{steps.map((step, index) => (
				<ListRow
					key={step}
					icon={STEP_ICONS[step]}
					title={t(`sync.switch.${targetMode}.steps.${step}`)}
					{...getProgressProps(step, index)}
				/>
			))}
		</ListGroup>
	);
}
