import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChoiceField from '@/components/forms/ChoiceField';
import TextField from '@/components/forms/TextField';
import Card from '@/components/ui/card';
import Notice from '@/components/ui/notice';
import {
	DISCHARGE_TYPES,
	FEVER_CELSIUS,
	OVULATION_TEST_RESULTS,
	PREGNANCY_TEST_RESULTS,
} from '@/constants/dayLog';
import { parseDecimal } from '@/lib/numbers';
import { convertToCelsius } from '@/lib/temperature';
import { buildOptions } from '@/locales/labels';

// A higher number is a typing mistake or a Fahrenheit reading, not a fever.
const MAX_BODY_CELSIUS = 45;

function ResultField({ name, values }) {
	const { t } = useTranslation();
	return (
		<ChoiceField
			name={name}
			label={t(`dayLog.fields.${name}`)}
			isOptional
			options={buildOptions(values, `dayLog.${name}`)}
		/>
	);
}

/** The result of a pregnancy test, with advice on a positive one. */
export function PregnancyTestField() {
	const { t } = useTranslation();
	const result = useWatch({ name: 'pregnancyTest' });
	return (
		<>
			<ResultField name="pregnancyTest" values={PREGNANCY_TEST_RESULTS} />
			{result === 'positive' && <Notice message={t('dayLog.positivePregnancyTest')} />}
		</>
	);
}

/** @param {{ temperatureUnit: 'celsius' | 'fahrenheit' }} props */
export default function FertilityFields({ temperatureUnit }) {
	const { t } = useTranslation();
	const celsius = convertToCelsius(
		parseDecimal(useWatch({ name: 'temperature' })),
		temperatureUnit,
	);

	return (
		<Card title={t('dayLog.fertility')}>
			<TextField
				name="temperature"
				label={t('dayLog.fields.temperature', { unit: t(`common.units.${temperatureUnit}`) })}
				hint={t('dayLog.temperatureHint')}
				keyboardType="decimal-pad"
			/>
			{celsius >= FEVER_CELSIUS && celsius <= MAX_BODY_CELSIUS && (
				<Notice
					tone="warning"
					title={t('dayLog.fever.title')}
					message={t('dayLog.fever.message')}
				/>
			)}
			<ResultField name="discharge" values={DISCHARGE_TYPES} />
			<ResultField name="ovulationTest" values={OVULATION_TEST_RESULTS} />
			<PregnancyTestField />
		</Card>
	);
}
