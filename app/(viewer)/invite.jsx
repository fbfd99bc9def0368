import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import TextField from '@/components/forms/TextField';
import Screen from '@/components/layout/Screen';
import OfflineNotice from '@/components/network/OfflineNotice';
import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import Text from '@/components/ui/text';
import { MAX_SHARE_LABEL_LENGTH } from '@/constants/sharing';
import { useAcceptInvite } from '@/hooks/sharing/useFollowedShares';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatInviteCode, parseInviteCode } from '@/lib/sharing/inviteCodes';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { inviteSchema } from '@/schemas/share';
import { selectProfile, updateProfile } from '@/store/profileSlice';

/** An invite link fills in its `code` parameter. Nothing is sent until the user accepts. */
export default function InviteScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();
	const isOnline = useIsOnline();
	const acceptance = useAcceptInvite();
	const { isOnboarded, isViewer, userId } = useSelector(selectProfile);
	// A viewer who left Setup unfinished starts on Welcome, and needs a way back to their list.
	const isFormerViewer = userId !== null && !isOnboarded && !isViewer && acceptance.isIdle;
	const { code = '' } = useLocalSearchParams();
	const linkedCode = parseInviteCode(String(code));
	const form = useForm({
		resolver: zodResolver(inviteSchema),
		values: { inviteCode: linkedCode ? formatInviteCode(linkedCode) : '', label: '' },
	});

	function resumeViewing() {
		dispatch(updateProfile({ isViewer: true }));
		router.dismissTo('/following');
	}

	function openCalendar(shareId) {
		// Going back from the calendar then leads to the list, however this screen was opened.
		router.dismissTo('/following');
		router.push(`/following/${shareId}`);
	}

	function acceptInvite(values) {
		acceptance.mutate(values, { onSuccess: ({ id }) => openCalendar(id) });
	}

	return (
		<Screen
			title={t('sharing.accept.title')}
			footer={
				<>
					{acceptance.isError && (
						<Notice tone="danger" message={getErrorMessage(acceptance.error, 'sharing.accept')} />
					)}
					<Button
						label={t('sharing.accept.action')}
						disabled={!isOnline}
						isLoading={acceptance.isPending}
						onPress={form.handleSubmit(acceptInvite)}
					/>
				</>
			}
		>
			<OfflineNotice />
			<Text className="text-muted">{t('sharing.accept.intro')}</Text>
			<FormProvider {...form}>
				<TextField
					name="inviteCode"
					label={t('sharing.accept.code')}
					hint={t('sharing.accept.codeHint')}
					autoCapitalize="characters"
					autoComplete="off"
					autoCorrect={false}
				/>
				<TextField
					name="label"
					label={t('sharing.accept.label')}
					hint={t('sharing.labelHint')}
					placeholder={t('sharing.labelPlaceholder')}
					maxLength={MAX_SHARE_LABEL_LENGTH}
					autoCapitalize="words"
				/>
			</FormProvider>
			{isFormerViewer && (
				<Button variant="ghost" label={t('sharing.accept.openFollowing')} onPress={resumeViewing} />
			)}
		</Screen>
	);
}
