import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ChoiceField from '@/components/forms/ChoiceField';
import ListGroup from '@/components/ui/list-group';
import SwitchRow from '@/components/ui/switch-row';
import { FLOW_LEVELS } from '@/constants/dayLog';
import { buildOptions } from '@/locales/labels';

/** The period switch and the flow level. Choosing a flow turns the period on. */
export default function PeriodFields() {
	const { t } = useTranslation();
	const { setValue } = useFormContext();
	const { field } = useController({ name: 'isPeriod' });

	function handlePeriodChange(isPeriod) {
		field.onChange(isPeriod);
		if (!isPeriod) setValue('flow', null);
	}

	function handleFlowChange(flow) {
		if (flow) field.onChange(true);
	}

	return (
		<ListGroup>
			<SwitchRow
				icon="water"
				tone="period"
				title={t('dayLog.fields.isPeriod')}
				isOn={field.value}
				onChange={handlePeriodChange}
			/>
			<View className="p-4">
				<ChoiceField
					name="flow"
					label={t('dayLog.fields.flow')}
					isOptional
					options={buildOptions(FLOW_LEVELS, 'dayLog.flow')}
					onChange={handleFlowChange}
				/>
			</View>
		</ListGroup>
	);
}
