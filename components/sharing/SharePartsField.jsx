import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Field from '@/components/forms/Field';
import ListGroup from '@/components/ui/list-group';
import Notice from '@/components/ui/notice';
import SwitchRow from '@/components/ui/switch-row';
import { SHARE_PARTS } from '@/constants/sharing';
import { toggleItem } from '@/lib/arrays';
import { selectIsFertilityVisible } from '@/store/selectors/fertility';

/** The switches of the `parts` field, and what a viewer could infer from the chosen ones. */
export default function SharePartsField() {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ name: 'parts' });
	const isFertilityVisible = useSelector(selectIsFertilityVisible);
	const chosenParts = SHARE_PARTS.filter((part) => field.value.includes(part));

	function getHint(part) {
		const isHidden = part === 'fertile' && !isFertilityVisible;
		return t(isHidden ? 'sharing.parts.fertile.hiddenHint' : `sharing.parts.${part}.hint`);
	}

	return (
		<>
			<Field label={t('sharing.editor.parts')} error={fieldState.error}>
				<ListGroup>
					{SHARE_PARTS.map((part) => (
						<SwitchRow
							key={part}
							title={t(`sharing.parts.${part}.title`)}
							subtitle={getHint(part)}
							isOn={chosenParts.includes(part)}
							onChange={() => field.onChange(toggleItem(field.value, part))}
						/>
					))}
				</ListGroup>
			</Field>
			{chosenParts.length > 0 && (
				<Notice
					tone="warning"
					icon="eye"
					title={t('sharing.editor.inferenceTitle')}
					message={chosenParts.map((part) => t(`sharing.parts.${part}.inference`)).join('\n\n')}
				/>
			)}
		</>
	);
}
