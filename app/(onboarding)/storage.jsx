import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import OnboardingStep from '@/components/onboarding/OnboardingStep';
import StorageModeList from '@/components/storage/StorageModeList';
import Button from '@/components/ui/button';
import Notice from '@/components/ui/notice';
import { selectProfile, updateProfile } from '@/store/profileSlice';

export default function StorageChoiceScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const dispatch = useDispatch();
	const profile = useSelector(selectProfile);
	const { account } = useLocalSearchParams();

	return (
		<OnboardingStep
			step="storage"
			footer={<Button label={t('common.continue')} onPress={() => router.push('/disclaimer')} />}
		>
			{account === 'existing' && <Notice message={t('account.signIn.localAccount')} />}
			<StorageModeList
				value={profile.storageMode}
				onChange={(storageMode) => dispatch(updateProfile({ storageMode }))}
			/>
		</OnboardingStep>
	);
}
