import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Field from '@/components/forms/Field';
import TextField from '@/components/forms/TextField';
import QueryView from '@/components/network/QueryView';
import Card from '@/components/ui/card';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import RadioRow from '@/components/ui/radio-row';
import { useFormulary } from '@/hooks/consults/useDoctorQueries';

const UNLISTED_DRUG = { drugName: '', rxcui: '' };

/**
 * Sets `drugName` and `rxcui`. A formulary drug cannot be edited, so the two always match.
 *
 * @param {{ reason: string }} props
 */
export default function DrugFields({ reason }) {
	const { t } = useTranslation(undefined, { keyPrefix: 'doctor.prescribe' });
	const formularyQuery = useFormulary();
	const drugName = useController({ name: 'drugName' });
	const rxcui = useController({ name: 'rxcui' });
	const [isExpanded, setIsExpanded] = useState(false);
	const [isUnlisted, setIsUnlisted] = useState(false);

	function selectDrug(drug) {
		setIsUnlisted(drug === UNLISTED_DRUG);
		drugName.field.onChange(drug.drugName);
		rxcui.field.onChange(drug.rxcui);
	}

	function renderFormulary(drugs) {
		return (
			<ListGroup>
				{drugs
					.filter((drug) => isExpanded || drug.reasons.includes(reason))
					.map((drug) => (
						<RadioRow
							key={drug.rxcui}
							title={drug.drugName}
							subtitle={`${t('rxcui')} ${drug.rxcui}`}
							isSelected={!isUnlisted && drug.rxcui === rxcui.field.value}
							onPress={() => selectDrug(drug)}
						/>
					))}
				{!isExpanded && <ListRow title={t('showAll')} onPress={() => setIsExpanded(true)} />}
				<RadioRow
					title={t('unlisted')}
					isSelected={isUnlisted}
					onPress={() => !isUnlisted && selectDrug(UNLISTED_DRUG)}
				/>
			</ListGroup>
		);
	}

	return (
		<>
			<Field label={t('drug')} error={isUnlisted ? undefined : drugName.fieldState.error}>
				<QueryView query={formularyQuery}>{renderFormulary}</QueryView>
			</Field>
			{isUnlisted && (
				<Card className="gap-4">
					<TextField name="drugName" label={t('drugName')} autoCorrect={false} />
					<TextField name="rxcui" label={t('rxcui')} inputMode="numeric" />
				</Card>
			)}
		</>
	);
}
