import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/button';
import Text from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useCopyText } from '@/components/ui/use-copy-text';
import { useServices } from '@/context/ServicesProvider';
import { formatDateTime } from '@/lib/formatDates';
import { formatInviteCode } from '@/lib/sharing/inviteCodes';
import { getErrorMessage } from '@/locales/getErrorMessage';

/** @param {{ invite: { code: string, expiresAt: string } }} props */
export default function InvitePanel({ invite }) {
	const { t } = useTranslation();
	const { shareSheet } = useServices();
	const copyText = useCopyText(t('sharing.invite.copied'));
	const formattedCode = formatInviteCode(invite.code);
	const showError = (error) => showToast(getErrorMessage(error), 'error');

	function sendLink() {
		const link = createURL('invite', { queryParams: { code: invite.code } });
		shareSheet
			.shareText(t('sharing.invite.message', { link, code: formattedCode }))
			.catch(showError);
	}

	return (
		<>
			<View className="items-center gap-1 rounded-xl bg-background px-2 py-3">
				<Text selectable className="text-center text-lg font-bold tracking-wide">
					{formattedCode}
				</Text>
				<Text variant="secondary" className="text-center">
					{t('sharing.invite.validity', { time: formatDateTime(invite.expiresAt) })}
				</Text>
			</View>
			<Text variant="secondary">{t('sharing.invite.caution')}</Text>
			<View className="flex-row flex-wrap gap-2">
				<Button
					icon="share-outline"
					className="grow px-2"
					label={t('sharing.invite.send')}
					onPress={sendLink}
				/>
				<Button
					variant="surface"
					icon="copy-outline"
					className="grow px-2"
					label={t('sharing.invite.copy')}
					onPress={() => copyText(formattedCode)}
				/>
			</View>
		</>
	);
}
