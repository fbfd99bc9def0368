import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import OverflowMenu from '@/components/ui/overflow-menu';
import { useConfirm } from '@/context/ConfirmContext';
import { isIntervalMethod } from '@/lib/birthControl/methods';
import { deleteMethod, restartMethod, updateMethod } from '@/store/birthControlActions';

import { getMethodName } from './methodText';

/** @param {{ method: import('@/store/birthControlsSlice').BirthControl }} props */
export default function MethodMenu({ method }) {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const { id, type, active } = method;
	const restartKey = `birthControl.restart.${type === 'pill' ? 'pack' : 'cycle'}`;

	async function handleRestart() {
		const isConfirmed = await confirm({
			title: t(`${restartKey}.title`),
			message: t(`${restartKey}.message`),
			confirmLabel: t('birthControl.restart.confirm'),
		});
		if (isConfirmed) dispatch(restartMethod(id));
	}

	async function handleStop() {
		const isConfirmed = await confirm({
			title: t('birthControl.stop.title'),
			message: t('birthControl.stop.message'),
			confirmLabel: t('birthControl.stop.confirm'),
		});
		if (isConfirmed) dispatch(updateMethod(id, { active: false }));
	}

	async function handleDelete() {
		const isConfirmed = await confirm({
			title: t('birthControl.delete.title'),
			message: t('birthControl.delete.message'),
			confirmLabel: t('common.delete'),
			isDestructive: true,
		});
		if (isConfirmed) dispatch(deleteMethod(id));
	}

	const items = [
		active && {
			label: t('common.edit'),
			icon: 'create-outline',
			onPress: () => router.push(`/birth-control-method?id=${id}`),
		},
		{
			label: t('birthControl.history.title'),
			icon: 'list',
			onPress: () => router.push(`/birth-control/${id}/history`),
		},
		active &&
			!isIntervalMethod(method) && {
				label: t(`${restartKey}.action`),
				icon: 'refresh',
				onPress: handleRestart,
			},
		active && {
			label: t('birthControl.stop.action'),
			icon: 'stop-circle-outline',
			onPress: handleStop,
		},
		{
			label: t('common.delete'),
			icon: 'trash-outline',
			isDestructive: true,
			onPress: handleDelete,
		},
	];
	return (
		<OverflowMenu
			label={t('birthControl.card.menu', { name: getMethodName(method) })}
			items={items.filter(Boolean)}
		/>
	);
}
