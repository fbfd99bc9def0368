import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import TextField from './TextField';

/**
 * A US state, typed as its name or code. Validate it with `stateSchema`.
 *
 * @param {{ name: string, label: string }} props
 */
export default function StateField({ name, label }) {
	const { t } = useTranslation();
	return (
		<TextField
			name={name}
			label={label}
			placeholder={t('common.statePlaceholder')}
			autoComplete={Platform.select({ android: 'postal-address-region' })}
			textContentType="addressState"
			autoCapitalize="words"
			autoCorrect={false}
		/>
	);
}
