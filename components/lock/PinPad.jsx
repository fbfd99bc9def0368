import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { mergeClassNames } from '@/lib/mergeClassNames';
import { PIN_LENGTH } from '@/lib/pinPolicy';

import PinKey from './PinKey';

const DIGIT_ROWS = ['123', '456', '789'];

function PinDots({ filledCount }) {
	const { t } = useTranslation();
	return (
		<View
			accessible
			role="img"
			aria-label={t('lock.progress', { filledCount, total: PIN_LENGTH })}
			className="flex-row gap-4"
		>
			{Array.from({ length: PIN_LENGTH }, (_, index) => (
				<View
					key={index}
					className={mergeClassNames(
						'h-3.5 w-3.5 rounded-full border-2',
						index < filledCount ? 'border-primary bg-primary' : 'border-control',
					)}
				/>
			))}
		</View>
	);
}

/**
 * Collects one PIN, then clears itself. It avoids the system keyboard, which a third party can supply.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.hint]
 * @param {string} [props.errorMessage] Shown until the next digit is entered.
 * @param {boolean} [props.isDisabled]
 * @param {import('react').ReactNode} [props.extraKey] Shown to the left of 0.
 * @param {(pin: string) => void} props.onComplete
 */
export default function PinPad({
	title,
	hint,
	errorMessage,
	isDisabled = false,
	extraKey,
	onComplete,
}) {
	const { t } = useTranslation();
	const [digits, setDigits] = useState('');
	const visibleError = digits === '' ? errorMessage : undefined;

	useAnnouncement(title);
	useAnnouncement(visibleError);

	function appendDigit(digit) {
		const pin = digits + digit;
		const isComplete = pin.length === PIN_LENGTH;
		setDigits(isComplete ? '' : pin);
		if (isComplete) onComplete(pin);
	}

	function renderDigitKey(digit) {
		return (
			<PinKey key={digit} label={digit} disabled={isDisabled} onPress={() => appendDigit(digit)} />
		);
	}

	return (
		<View className="grow items-center justify-center gap-4">
			<Icon name="lock-closed" size={28} color="primary" />
			<Text variant="title" className="text-center">
				{title}
			</Text>
			<PinDots filledCount={digits.length} />
			<View className="min-h-10">
				{visibleError ? (
					<Text role="alert" className="text-center text-sm font-medium text-danger">
						{visibleError}
					</Text>
				) : null}
				{hint ? (
					<Text variant="secondary" className="text-center">
						{hint}
					</Text>
				) : null}
			</View>
			{DIGIT_ROWS.map((row) => (
				<View key={row} className="flex-row gap-6">
					{[...row].map(renderDigitKey)}
				</View>
			))}
			<View className="flex-row gap-6">
				<View className="w-[72px]">{extraKey}</View>
				{renderDigitKey('0')}
				<PinKey
					icon="backspace-outline"
					label={t('lock.deleteDigit')}
					disabled={digits === ''}
					onPress={() => setDigits(digits.slice(0, -1))}
				/>
			</View>
		</View>
	);
}
