import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { verifyEmailCode } from '@/api/accounts';
import EmailCodeFlow from '@/components/account/EmailCodeFlow';
import Screen from '@/components/layout/Screen';
import { useApi } from '@/context/RuntimeProvider';
import { startSession } from '@/store/sessionActions';

export default function SignInScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();
	const { publicClient } = useApi();

	async function submitCode(submission) {
		const signInResult = await verifyEmailCode(publicClient, submission);
		await dispatch(startSession(signInResult));
		const { role, storageMode } = signInResult.user;
		if (role === 'user' && storageMode === 'local') router.replace('/storage');
	}

	return (
		<Screen title={t('account.signIn.title')}>
			<EmailCodeFlow intro={t('account.signIn.intro')} onSubmit={submitCode} />
		</Screen>
	);
}
