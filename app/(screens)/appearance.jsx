import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import ListGroup from '@/components/ui/list-group';
import RadioRow from '@/components/ui/radio-row';
import { selectPreferences, updatePreferences } from '@/store/preferencesSlice';

const APPEARANCE_ICONS = { system: 'phone-portrait', light: 'sunny', dark: 'moon' };

export default function AppearanceScreen() {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const preferences = useSelector(selectPreferences);

	return (
		<Screen title={t('settings.links.appearance')}>
			<ListGroup>
				{Object.entries(APPEARANCE_ICONS).map(([appearance, icon]) => (
					<RadioRow
						key={appearance}
						icon={icon}
						title={t(`settings.appearance.${appearance}`)}
						isSelected={appearance === preferences.appearance}
						onPress={() => dispatch(updatePreferences({ appearance }))}
					/>
				))}
			</ListGroup>
		</Screen>
	);
}
