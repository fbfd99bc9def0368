import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import EmailCodeFlow from '@/components/account/EmailCodeFlow';
import Screen from '@/components/layout/Screen';
import { showToast } from '@/components/ui/toast';
import { useConfirm } from '@/context/ConfirmContext';
import { useGoBack } from '@/hooks/useGoBack';
import { authenticateWithCode, linkEmail, startSession } from '@/store/sessionActions';

export default function AddEmailScreen() {
	const { t } = useTranslation(undefined, { keyPrefix: 'account' });
	const dispatch = useDispatch();
	const queryClient = useQueryClient();
	const confirm = useConfirm();
	const goBack = useGoBack();

	async function offerMerge(submission, storageMode) {
		const isConfirmed = await confirm({
			title: t('merge.title'),
			message: t('merge.message', { consequence: t(`moveRecords.${storageMode}`) }),
			confirmLabel: t('merge.confirm'),
			cancelLabel: t('merge.cancel'),
		});
		if (!isConfirmed) return;
		const signInResult = await dispatch(authenticateWithCode(submission));
		await dispatch(startSession(signInResult));
		queryClient.invalidateQueries();
		showToast(t('merge.done'));
		goBack();
	}

	async function submitCode(submission) {
		try {
			await dispatch(linkEmail(submission));
			showToast(t('upgrade.done'));
			goBack();
		} catch (error) {
			if (error.code !== 'email_taken') throw error;
			await offerMerge(submission, error.details.storageMode);
		}
	}

	return (
		<Screen title={t('upgrade.title')}>
			<EmailCodeFlow intro={t('upgrade.intro')} onSubmit={submitCode} />
		</Screen>
	);
}
