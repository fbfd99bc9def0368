import { useTranslation } from 'react-i18next';

import ListGroup from '@/components/ui/list-group';
import RadioRow from '@/components/ui/radio-row';

const MODE_ICONS = { local: 'phone-portrait', remote: 'cloud' };

/** @param {{ value: 'local' | 'remote', onChange: (mode: 'local' | 'remote') => void }} props */
export default function StorageModeList({ value, onChange }) {
	const { t } = useTranslation();
	return (
		<ListGroup>
			{Object.entries(MODE_ICONS).map(([mode, icon]) => (
				<RadioRow
					key={mode}
					icon={icon}
					title={t(`onboarding.storage.${mode}.title`)}
					subtitle={t(`onboarding.storage.${mode}.description`)}
					isSelected={mode === value}
					onPress={() => onChange(mode)}
				/>
			))}
		</ListGroup>
	);
}
