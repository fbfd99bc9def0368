import { useTranslation } from 'react-i18next';

import ListGroup from '@/components/ui/list-group';
import SwitchRow from '@/components/ui/switch-row';
import { TRACKED_CATEGORIES } from '@/constants/cycle';
import { toggleItem } from '@/lib/arrays';

/** @param {{ title?: string, value: string[], onChange: (categories: string[]) => void }} props */
export default function TrackedCategoryList({ title, value, onChange }) {
	const { t } = useTranslation();
	return (
		<ListGroup title={title}>
			{TRACKED_CATEGORIES.map((category) => (
				<SwitchRow
					key={category}
					title={t(`settings.categories.${category}.title`)}
					subtitle={t(`settings.categories.${category}.hint`)}
					isOn={value.includes(category)}
					onChange={() => onChange(toggleItem(value, category))}
				/>
			))}
		</ListGroup>
	);
}
