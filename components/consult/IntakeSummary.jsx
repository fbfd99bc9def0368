import { useTranslation } from 'react-i18next';

import Card from '@/components/ui/card';
import { QUESTIONS } from '@/constants/consult';
import { US_STATES } from '@/constants/usStates';
import { formatMediumDate } from '@/lib/formatDates';

import { formatOptions } from './consultText';
import DetailList from './DetailList';

/**
 * Every field of an intake, as the patient and the doctor both read it.
 *
 * @param {{ reason: string, intake: import('@/api/client').Schemas['Intake'] }} props
 */
export default function IntakeSummary({ reason, intake }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'consult' });
	const { answers, redFlags } = intake;
	const answerEntries = Object.entries(QUESTIONS)
		.filter(([id]) => id in answers)
		.map(([id, { type }]) => [
			t(`labels.${id}`),
			type === 'text' ? answers[id] : formatOptions([answers[id]].flat()),
		]);

	return (
		<>
			<Card title={t(`reasons.${reason}`)}>
				<DetailList
					entries={[
						[t('labels.redFlags'), formatOptions(redFlags) || t('labels.noRedFlags')],
						...answerEntries,
					]}
				/>
			</Card>
			<Card title={t('labels.patient')}>
				<DetailList
					entries={[
						[t('labels.name'), intake.name],
						[t('labels.birthDate'), formatMediumDate(intake.birthDate)],
						[t('labels.state'), US_STATES[intake.state]],
						[t('labels.phone'), intake.phone],
						[t('labels.allergies'), intake.allergies],
						[t('labels.medicines'), intake.medicines],
						[t('labels.conditions'), intake.conditions],
						[t('labels.consent'), t('labels.consentGiven')],
					]}
				/>
			</Card>
		</>
	);
}
