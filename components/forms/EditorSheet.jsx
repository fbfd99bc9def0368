import { useEffect, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Sheet from '@/components/layout/Sheet';
import Button from '@/components/ui/button';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { getErrorMessage } from '@/locales/getErrorMessage';

/**
 * A sheet that edits a form. It closes after `onSave` or `onDelete`, unless the handler returns
 * false or throws; a thrown error is shown. It asks before discarding changes.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {(values: object) => unknown} props.onSave Receives the schema's output; may be async.
 * @param {string} [props.saveLabel]
 * @param {() => unknown} [props.onDelete]
 * @param {string} [props.deleteLabel]
 * @param {string} [props.feature] Passed to `getErrorMessage`.
 * @param {import('react').ReactNode} props.children
 */
export default function EditorSheet({
	title,
	form,
	onSave,
	saveLabel,
	onDelete,
	deleteLabel,
	feature,
	children,
}) {
	const { t } = useTranslation();
	const goBack = useGoBack();
	const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
	const [isFinished, setIsFinished] = useState(false);
	const [failureMessage, setFailureMessage] = useState(null);

	useDiscardGuard(isDirty && !isFinished);

	// Closing in an effect lets the guard switch off first.
	useEffect(() => {
		if (isFinished) goBack();
	}, [isFinished, goBack]);

	async function runAction(action) {
		setFailureMessage(null);
		try {
			setIsFinished((await action()) !== false);
		} catch (error) {
			setFailureMessage(getErrorMessage(error, feature));
		}
	}

	// The invalid field can be out of view, so its message is repeated below the header.
	const [fieldError] = Object.values(errors);
	return (
		<Sheet
			title={title}
			errorMessage={
				fieldError
					? t('common.validation.summary', { message: fieldError.message ?? '' })
					: failureMessage
			}
			action={
				<Button
					variant="ghost"
					label={saveLabel ?? t('common.save')}
					disabled={isSubmitting || isFinished}
					onPress={form.handleSubmit((values) => runAction(() => onSave(values)))}
				/>
			}
		>
			<FormProvider {...form}>{children}</FormProvider>
			{onDelete && (
				<Button
					variant="dangerGhost"
					icon="trash-outline"
					label={deleteLabel}
					onPress={() => runAction(onDelete)}
				/>
			)}
		</Sheet>
	);
}
