import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import StateField from '@/components/forms/StateField';
import TextField from '@/components/forms/TextField';

const TEXT_FIELDS = [
	{ name: 'name', nextName: 'line1', autoComplete: 'name', textContentType: 'name' },
	{
		name: 'line1',
		nextName: 'line2',
		autoComplete: 'street-address',
		textContentType: 'streetAddressLine1',
	},
	{
		name: 'line2',
		nextName: 'city',
		autoComplete: 'address-line2',
		textContentType: 'streetAddressLine2',
	},
	{
		name: 'city',
		nextName: 'state',
		autoComplete: Platform.select({ android: 'postal-address-locality' }),
		textContentType: 'addressCity',
	},
];

/** The fields of `addressSchema`. */
export default function AddressFields() {
	const { t } = useTranslation();
	const { setFocus } = useFormContext();

	return (
		<>
			{TEXT_FIELDS.map(({ name, nextName, ...autofillProps }) => (
				<TextField
					key={name}
					name={name}
					label={t(`shop.address.${name}`)}
					autoCapitalize="words"
					autoCorrect={false}
					returnKeyType="next"
					submitBehavior="submit"
					onSubmitEditing={() => setFocus(nextName)}
					{...autofillProps}
				/>
			))}
			<View className="flex-row gap-3">
				<View className="flex-[4]">
					<StateField name="state" label={t('shop.address.state')} />
				</View>
				<View className="flex-[3]">
					<TextField
						name="zip"
						label={t('shop.address.zip')}
						keyboardType="number-pad"
						autoComplete="postal-code"
						textContentType="postalCode"
					/>
				</View>
			</View>
		</>
	);
}
