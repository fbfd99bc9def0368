import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import EmailCodeFlow from '@/components/account/EmailCodeFlow';
import RecordsChoice from '@/components/account/RecordsChoice';
import Screen from '@/components/layout/Screen';
import { selectProfile } from '@/store/profileSlice';
import {
	authenticateWithCode,
	selectHasForeignRecords,
	startSession,
} from '@/store/sessionActions';

export default function SignInScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const { dispatch, getState } = useStore();
	const [pendingSignIn, setPendingSignIn] = useState(null);

	async function finishSignIn(signInResult) {
		await dispatch(startSession(signInResult));
		const { role, isOnboarded } = selectProfile(getState());
		// RootNavigator's guards move everyone else out of onboarding.
		if (role === 'user' && !isOnboarded) {
			router.replace(signInResult.isNewAccount ? '/storage' : '/storage?account=existing');
		}
	}

	async function submitCode(submission) {
		const signInResult = await dispatch(authenticateWithCode(submission));
		if (selectHasForeignRecords(getState(), signInResult.user.id)) setPendingSignIn(signInResult);
		else await finishSignIn(signInResult);
	}

	return (
		<Screen title={t('account.signIn.title')}>
			{pendingSignIn ? (
				<RecordsChoice user={pendingSignIn.user} onContinue={() => finishSignIn(pendingSignIn)} />
			) : (
				<EmailCodeFlow intro={t('account.signIn.intro')} onSubmit={submitCode} />
			)}
		</Screen>
	);
}
