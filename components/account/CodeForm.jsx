import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TextField from '@/components/forms/TextField';
import Button from '@/components/ui/button';
import Text from '@/components/ui/text';
import { useRequestEmailCode } from '@/hooks/account/useRequestEmailCode';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { codeFormSchema } from '@/schemas/account';

/**
 * @param {{ email: string, onSubmit: (code: string) => Promise<void>, onChangeEmail: () => void }} props
 */
export default function CodeForm({ email, onSubmit, onChangeEmail }) {
	const { t } = useTranslation();
	const codeRequest = useRequestEmailCode();
	const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
	const resentMessage = codeRequest.isSuccess ? t('account.code.resent', { email }) : null;

	useAnnouncement(resentMessage);

	function showError(error) {
		form.setError('code', { message: getErrorMessage(error, 'account') });
	}

	function resendCode() {
		codeRequest.mutate(email, { onSuccess: () => form.reset(), onError: showError });
	}

	const submitCode = form.handleSubmit(({ code }) => onSubmit(code).catch(showError));

	return (
		<FormProvider {...form}>
			<Text className="text-muted">{resentMessage ?? t('account.code.intro', { email })}</Text>
			<TextField
				name="code"
				label={t('account.code.label')}
				hint={t('account.code.hint')}
				inputMode="numeric"
				autoComplete="one-time-code"
				autoFocus
				className="text-center text-[24px] tracking-[6px]"
				onSubmitEditing={submitCode}
			/>
			<View className="gap-1">
				<Button
					label={t('account.code.submit')}
					isLoading={form.formState.isSubmitting}
					onPress={submitCode}
				/>
				<Button
					variant="ghost"
					label={t('account.code.resend')}
					isLoading={codeRequest.isPending}
					onPress={resendCode}
				/>
				<Button variant="ghost" label={t('account.code.changeEmail')} onPress={onChangeEmail} />
			</View>
		</FormProvider>
	);
}
