import Icon from './icon';
import ListRow from './list-row';

/** @param {Parameters<typeof ListRow>[0] & { isSelected: boolean }} props */
export default function RadioRow({ isSelected, ...rowProps }) {
	return (
		<ListRow
			role="radio"
			aria-checked={isSelected}
			accessory={
				<Icon
					name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
					size={26}
					color={isSelected ? 'primary' : 'control'}
				/>
			}
			{...rowProps}
		/>
	);
}
