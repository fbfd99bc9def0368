import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ChoiceField from '@/components/forms/ChoiceField';
import EditorSheet from '@/components/forms/EditorSheet';
import TextField from '@/components/forms/TextField';
import Card from '@/components/ui/card';
import { MOODS, SEX_VALUES } from '@/constants/dayLog';
import { useConfirm } from '@/context/ConfirmContext';
import { createDayLog } from '@/lib/dayLogs';
import { formatMediumDate } from '@/lib/formatDates';
import { buildOptions } from '@/locales/labels';
import { createDayLogSchema, toDayLogFormValues } from '@/schemas/dayLog';
import { deleteDayLog, saveDayLogs } from '@/store/dayLogActions';
import { selectDayLog } from '@/store/dayLogsSlice';
import { addCustomSymptoms } from '@/store/settingsActions';
import { selectSettings } from '@/store/settingsSlice';

import FertilityFields, { PregnancyTestField } from './FertilityFields';
import PeriodFields from './PeriodFields';
import SymptomFields from './SymptomFields';

function ChoiceCard({ name, values, children }) {
	const { t } = useTranslation();
	const label = t(`dayLog.fields.${name}`);
	return (
		<Card title={label}>
			<ChoiceField
				name={name}
				label={label}
				isLabelHidden
				isOptional
				options={buildOptions(values, `dayLog.${name}`)}
			/>
			{children}
		</Card>
	);
}

/**
 * Edits one day. Fields of untracked categories are hidden, and keep their stored values.
 *
 * @param {{ date: string }} props
 */
export default function DayLogEditor({ date }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const storedLog = useSelector((state) => selectDayLog(state, date));
	const settings = useSelector(selectSettings);
	const { trackedCategories, temperatureUnit } = settings;
	const isTracked = (category) => trackedCategories.includes(category);
	const form = useForm({
		resolver: zodResolver(createDayLogSchema(settings)),
		defaultValues: toDayLogFormValues(storedLog ?? createDayLog({ date }), temperatureUnit),
	});

	function handleSave(fields) {
		dispatch(saveDayLogs([{ ...fields, date }]));
		dispatch(
			addCustomSymptoms(
				fields.symptoms.filter((symptom) => !storedLog?.symptoms.includes(symptom)),
			),
		);
	}

	async function handleDelete() {
		const isConfirmed = await confirm({
			title: t('dayLog.delete.title'),
			message: t('dayLog.delete.message', { date: formatMediumDate(date) }),
			confirmLabel: t('common.delete'),
			isDestructive: true,
		});
		if (isConfirmed) dispatch(deleteDayLog(date));
		return isConfirmed;
	}

	return (
		<EditorSheet
			title={formatMediumDate(date)}
			form={form}
			onSave={handleSave}
			onDelete={storedLog ? handleDelete : undefined}
			deleteLabel={t('dayLog.delete.action')}
		>
			<PeriodFields />
			{isTracked('symptoms') && <SymptomFields />}
			{isTracked('mood') && <ChoiceCard name="mood" values={MOODS} />}
			{isTracked('sex') && (
				<ChoiceCard name="sex" values={SEX_VALUES}>
					{!isTracked('fertility') && <PregnancyTestField />}
				</ChoiceCard>
			)}
			{isTracked('fertility') && <FertilityFields temperatureUnit={temperatureUnit} />}
			<Card title={t('dayLog.yourDay')}>
				{isTracked('exercise') && (
					<TextField
						name="exerciseMin"
						label={t('dayLog.fields.exerciseMin')}
						keyboardType="number-pad"
					/>
				)}
				{isTracked('sleep') && (
					<TextField
						name="sleepHours"
						label={t('dayLog.fields.sleepHours')}
						keyboardType="decimal-pad"
					/>
				)}
				<TextField
					name="notes"
					label={t('dayLog.fields.notes')}
					placeholder={t('dayLog.notesPlaceholder')}
					multiline
				/>
			</Card>
		</EditorSheet>
	);
}
