import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ChoiceField from '@/components/forms/ChoiceField';
import EditorSheet from '@/components/forms/EditorSheet';
import TextField from '@/components/forms/TextField';
import TimeField from '@/components/forms/TimeField';
import Card from '@/components/ui/card';
import { METHOD_TYPES, REGIMENS_BY_TYPE } from '@/constants/birthControl';
import { useConfirmSharedChange } from '@/hooks/sharing/useConfirmSharedChange';
import { useNow } from '@/hooks/useNow';
import { useTimeZone } from '@/hooks/useTimeZone';
import { isHormonalMethod, isIntervalMethod } from '@/lib/birthControl/methods';
import { formatTimeZone } from '@/lib/formatZonedTimes';
import { toZonedDateTime } from '@/lib/timeZones';
import { buildOptions } from '@/locales/labels';
import {
	birthControlSchema,
	createMethodFormValues,
	toMethodFormValues,
} from '@/schemas/birthControl';
import { addMethod, updateMethod } from '@/store/birthControlActions';

import CycleFields from './CycleFields';
import IntervalFields from './IntervalFields';

/** @param {{ method?: import('@/store/birthControlsSlice').BirthControl }} props Omit `method` to add one. */
export default function MethodEditor({ method }) {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const confirmSharedChange = useConfirmSharedChange();
	const phoneTimeZone = useTimeZone();
	const timeZone = method?.timeZone ?? phoneTimeZone;
	const today = toZonedDateTime(useNow(), timeZone).date;
	const form = useForm({
		resolver: zodResolver(birthControlSchema),
		defaultValues: method ? toMethodFormValues(method) : createMethodFormValues('pill', today),
	});
	const [type, regimen] = useWatch({ control: form.control, name: ['type', 'regimen'] });

	function resetSchedule(nextType) {
		if (nextType === type) return;
		const { name, reminderTime } = form.getValues();
		const values = { ...createMethodFormValues(nextType, today), name, reminderTime };
		form.reset(values, { keepDefaultValues: true });
	}

	async function handleSave(fields) {
		const isNewlyHormonal = isHormonalMethod(fields) && !(method && isHormonalMethod(method));
		if (isNewlyHormonal && !(await confirmSharedChange('birthControl'))) return false;
		await dispatch(method ? updateMethod(method.id, fields) : addMethod(fields));
		return true;
	}

	const packHint = t([`birthControl.regimenHints.${regimen}`, 'birthControl.regimenHints.none']);
	const homeTimeHint = t('birthControl.form.homeTime', { zone: formatTimeZone(timeZone) });
	return (
		<EditorSheet
			title={t(method ? 'birthControl.form.editTitle' : 'birthControl.add')}
			form={form}
			onSave={handleSave}
		>
			{!method && (
				<Card>
					<ChoiceField
						name="type"
						label={t('birthControl.form.type')}
						options={buildOptions(METHOD_TYPES, 'birthControl.types')}
						onChange={resetSchedule}
					/>
				</Card>
			)}
			{type in REGIMENS_BY_TYPE && (
				<Card>
					<ChoiceField
						name="regimen"
						label={t(`birthControl.form.regimen.${type}`)}
						hint={type === 'pill' ? packHint : undefined}
						options={buildOptions(REGIMENS_BY_TYPE[type], 'birthControl.regimens')}
					/>
				</Card>
			)}
			{isIntervalMethod({ type }) ? (
				<IntervalFields today={today} />
			) : (
				<CycleFields today={today} />
			)}
			<TimeField
				name="reminderTime"
				label={t('birthControl.form.reminderTime')}
				hint={timeZone === phoneTimeZone ? undefined : homeTimeHint}
			/>
			<Card>
				<TextField name="name" label={t('birthControl.form.name')} />
			</Card>
		</EditorSheet>
	);
}
