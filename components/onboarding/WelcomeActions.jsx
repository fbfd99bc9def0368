import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import DeleteAllButton from '@/components/account/DeleteAllButton';
import SignOutButton from '@/components/account/SignOutButton';
import Button from '@/components/ui/button';
import Text from '@/components/ui/text';
import { useConfirm } from '@/context/ConfirmContext';
import { selectHasRetainedRecords, selectProfile } from '@/store/profileSlice';
import { keepRecordsAnonymously } from '@/store/sessionActions';

/** The ways into the app: for a new user, after an expired session, or signed in before Setup. */
export default function WelcomeActions() {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const { email } = useSelector(selectProfile);
	const hasRetainedRecords = useSelector(selectHasRetainedRecords);

	async function startAnonymously() {
		const isConfirmed = await confirm({
			title: t('onboarding.noRecovery.title'),
			message: t('onboarding.noRecovery.message'),
			confirmLabel: t('onboarding.noRecovery.confirm'),
		});
		if (isConfirmed) router.push('/storage');
	}

	async function resumeAnonymously() {
		const isConfirmed = await confirm({
			title: t('account.expired.keepTitle'),
			message: t('account.expired.keepMessage'),
			confirmLabel: t('account.expired.keepConfirm'),
		});
		if (isConfirmed) dispatch(keepRecordsAnonymously());
	}

	const inviteButton = (
		<Button
			variant="ghost"
			label={t('onboarding.welcome.invite')}
			onPress={() => router.push('/invite')}
		/>
	);

	if (email) {
		return (
			<>
				<Text variant="secondary" className="text-center">
					{t('onboarding.welcome.signedIn', { email })}
				</Text>
				<Button label={t('common.continue')} onPress={() => router.push('/storage')} />
				{inviteButton}
				<SignOutButton />
			</>
		);
	}
	return (
		<>
			<Button
				label={t('onboarding.welcome.anonymous')}
				onPress={hasRetainedRecords ? resumeAnonymously : startAnonymously}
			/>
			<Button
				variant="secondary"
				label={t('onboarding.welcome.email')}
				onPress={() => router.push('/sign-in')}
			/>
			{hasRetainedRecords ? <DeleteAllButton /> : inviteButton}
		</>
	);
}
