import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import OverflowMenu from '@/components/ui/overflow-menu';
import { useConfirm } from '@/context/ConfirmContext';
import { clearAssistantHistory } from '@/store/assistantActions';

/** Opens the other assistant screens, and clears the history. */
export default function AssistantMenu() {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();
	const confirm = useConfirm();

	async function clearHistory() {
		const isConfirmed = await confirm({
			title: t('assistant.clear.title'),
			message: t('assistant.clear.message'),
			confirmLabel: t('assistant.clear.confirm'),
			isDestructive: true,
		});
		if (isConfirmed) dispatch(clearAssistantHistory());
	}

	const items = [
		{
			label: t('care.assessment.title'),
			icon: 'clipboard-outline',
			onPress: () => router.push('/assessment'),
		},
		{
			label: t('assistant.summary.title'),
			icon: 'calendar-outline',
			onPress: () => router.push('/assistant-summary'),
		},
		{
			label: t('assistant.clear.action'),
			icon: 'trash-outline',
			isDestructive: true,
			onPress: clearHistory,
		},
	];
	return <OverflowMenu label={t('assistant.menu')} items={items} />;
}
