import { useTranslation } from 'react-i18next';

import IconButton from '@/components/ui/icon-button';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';

/** @param {{ value: string[], onChange: (symptoms: string[]) => void }} props */
export default function CustomSymptomList({ value, onChange }) {
	const { t } = useTranslation();
	if (value.length === 0) return null;

	return (
		<ListGroup
			title={t('settings.customSymptoms.title')}
			footnote={t('settings.customSymptoms.footnote')}
		>
			{value.map((symptom) => (
				<ListRow
					key={symptom}
					title={symptom}
					accessory={
						<IconButton
							icon="remove-circle"
							color="danger"
							label={t('settings.customSymptoms.remove', { symptom })}
							onPress={() => onChange(value.filter((other) => other !== symptom))}
						/>
					}
				/>
			))}
		</ListGroup>
	);
}
