import { useController } from 'react-hook-form';

import ListGroup from '@/components/ui/list-group';
import TimeRow from '@/components/ui/time-row';

import Field from './Field';

/**
 * Edits an `HH:mm` value.
 *
 * @param {{ name: string, label: string, hint?: string }} props
 */
export default function TimeField({ name, label, hint }) {
	const { field, fieldState } = useController({ name });
	return (
		<Field error={fieldState.error}>
			<ListGroup footnote={hint}>
				<TimeRow title={label} time={field.value} onChange={field.onChange} />
			</ListGroup>
		</Field>
	);
}
