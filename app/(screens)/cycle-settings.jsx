import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Screen from '@/components/layout/Screen';
import CustomSymptomList from '@/components/settings/CustomSymptomList';
import LengthRow, { LENGTH_RANGES } from '@/components/settings/LengthRow';
import TrackedCategoryList from '@/components/settings/TrackedCategoryList';
import ListGroup from '@/components/ui/list-group';
import RadioRow from '@/components/ui/radio-row';
import SwitchRow from '@/components/ui/switch-row';
import { TEMPERATURE_UNITS } from '@/constants/cycle';
import { useConfirmSharedChange } from '@/hooks/sharing/useConfirmSharedChange';
import { setPaused } from '@/store/settingsActions';
import { selectSettings, updateSettings } from '@/store/settingsSlice';

export default function CycleSettingsScreen() {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const settings = useSelector(selectSettings);
	const confirmSharedChange = useConfirmSharedChange();
	const isFertilityTracked = settings.trackedCategories.includes('fertility');
	const saveSettings = (changes) => dispatch(updateSettings(changes));

	async function handlePauseChange(isPaused) {
		if (!isPaused || (await confirmSharedChange('pause'))) dispatch(setPaused(isPaused));
	}

	return (
		<Screen title={t('settings.links.cycle')}>
			<ListGroup title={t('settings.lengths.title')} footnote={t('settings.lengths.footnote')}>
				{Object.keys(LENGTH_RANGES).map((name) => (
					<LengthRow
						key={name}
						name={name}
						value={settings[name]}
						onChange={(value) => saveSettings({ [name]: value })}
					/>
				))}
			</ListGroup>
			<ListGroup title={t('settings.predictions.title')}>
				{(isFertilityTracked || settings.useOvulationSigns) && (
					<SwitchRow
						title={t('settings.predictions.signs')}
						subtitle={t('settings.predictions.signsHint')}
						isOn={settings.useOvulationSigns}
						onChange={(useOvulationSigns) => saveSettings({ useOvulationSigns })}
					/>
				)}
				<SwitchRow
					title={t('settings.predictions.pause')}
					subtitle={t('settings.predictions.pauseHint')}
					isOn={settings.isPaused}
					onChange={handlePauseChange}
				/>
			</ListGroup>
			<TrackedCategoryList
				title={t('settings.categoriesTitle')}
				value={settings.trackedCategories}
				onChange={(trackedCategories) => saveSettings({ trackedCategories })}
			/>
			{isFertilityTracked && (
				<ListGroup title={t('settings.temperature.title')}>
					{TEMPERATURE_UNITS.map((temperatureUnit) => (
						<RadioRow
							key={temperatureUnit}
							title={t(`settings.temperature.${temperatureUnit}`)}
							isSelected={temperatureUnit === settings.temperatureUnit}
							onPress={() => saveSettings({ temperatureUnit })}
						/>
					))}
				</ListGroup>
			)}
			<CustomSymptomList
				value={settings.customSymptoms}
				onChange={(customSymptoms) => saveSettings({ customSymptoms })}
			/>
		</Screen>
	);
}
