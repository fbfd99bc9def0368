import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from '@/components/forms/TextField';
import OfflineNotice from '@/components/network/OfflineNotice';
import Button from '@/components/ui/button';
import Text from '@/components/ui/text';
import { useRequestEmailCode } from '@/hooks/account/useRequestEmailCode';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { emailFormSchema } from '@/schemas/account';

/** @param {{ intro: string, defaultEmail: string, onCodeSent: (email: string) => void }} props */
export default function EmailForm({ intro, defaultEmail, onCodeSent }) {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	const codeRequest = useRequestEmailCode();
	const form = useForm({
		resolver: zodResolver(emailFormSchema),
		defaultValues: { email: defaultEmail },
	});

	const sendCode = form.handleSubmit(({ email }) =>
		codeRequest.mutate(email, {
			onSuccess: () => onCodeSent(email),
			onError: (error) => form.setError('email', { message: getErrorMessage(error, 'account') }),
		}),
	);

	return (
		<FormProvider {...form}>
			<OfflineNotice />
			<Text className="text-muted">{intro}</Text>
			<TextField
				name="email"
				label={t('account.email.label')}
				hint={t('account.email.hint')}
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				autoFocus
				returnKeyType="send"
				onSubmitEditing={sendCode}
			/>
			<Button
				label={t('account.email.send')}
				isLoading={codeRequest.isPending}
				disabled={!isOnline}
				onPress={sendCode}
			/>
		</FormProvider>
	);
}
