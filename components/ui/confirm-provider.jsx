import * as AlertDialog from '@rn-primitives/alert-dialog';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { ConfirmContext } from '@/context/ConfirmContext';
import { useTheme } from '@/context/ThemeProvider';

import Button from './button';
import OverlayLayer from './overlay-layer';

function ConfirmationPrompt({ options, onAnswer }) {
	const { t } = useTranslation();
	const { variables } = useTheme();
	const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = options;

	return (
		<AlertDialog.Root open onOpenChange={() => onAnswer(false)}>
			<AlertDialog.Portal>
				<OverlayLayer>
					<AlertDialog.Overlay
						style={variables}
						className="absolute inset-0 items-center justify-center bg-scrim px-6 py-16"
					>
						<AlertDialog.Content className="max-h-full w-80 max-w-full gap-2 rounded-3xl bg-card p-5">
							<ScrollView contentContainerClassName="gap-2 pb-3">
								<AlertDialog.Title className="text-lg font-semibold text-foreground">
									{title}
								</AlertDialog.Title>
								<AlertDialog.Description className="text-base text-muted">
									{message}
								</AlertDialog.Description>
							</ScrollView>
							<Button
								label={confirmLabel}
								variant={isDestructive ? 'danger' : 'primary'}
								onPress={() => onAnswer(true)}
							/>
							<Button label={cancelLabel} variant="ghost" onPress={() => onAnswer(false)} />
						</AlertDialog.Content>
					</AlertDialog.Overlay>
				</OverlayLayer>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}

/**
 * Shows the dialogs that `useConfirm` requests.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export default function ConfirmProvider({ children }) {
	const [request, setRequest] = useState(null);

	const confirm = useCallback((options) => {
		Keyboard.dismiss();
		return new Promise((resolve) => setRequest({ options, resolve }));
	}, []);

	function handleAnswer(isConfirmed) {
		setRequest(null);
		request.resolve(isConfirmed);
	}

	return (
		<ConfirmContext value={confirm}>
			{/* TalkBack could otherwise reach the screen behind the dialog. */}
			<View collapsable={false} aria-hidden={request !== null} className="flex-1">
				{children}
			</View>
			{request && <ConfirmationPrompt options={request.options} onAnswer={handleAnswer} />}
		</ConfirmContext>
	);
}
