import { useState } from 'react';
import { useController } from 'react-hook-form';

import MonthCalendar from '@/components/calendar/MonthCalendar';
import DisclosureRow from '@/components/ui/disclosure-row';
import ListGroup from '@/components/ui/list-group';
import { formatMediumDate } from '@/lib/formatDates';

import Field from './Field';

function DatePicker({ selectedDate, ...calendarProps }) {
	const [visibleDate, setVisibleDate] = useState(selectedDate);
	return (
		<MonthCalendar
			visibleDate={visibleDate}
			onVisibleDateChange={setVisibleDate}
			getStates={(date) => (date === selectedDate ? ['selected'] : [])}
			{...calendarProps}
		/>
	);
}

/**
 * Edits a `YYYY-MM-DD` value in a calendar that opens below its row.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {string} props.label
 * @param {string} [props.hint]
 * @param {string} [props.minDate]
 * @param {string} [props.maxDate]
 * @param {boolean} [props.hasYearButtons]
 * @param {(date: string, previousDate: string) => void} [props.onChange]
 */
export default function DateField({ name, label, hint, onChange, ...calendarProps }) {
	const { field, fieldState } = useController({ name });
	const [isOpen, setIsOpen] = useState(false);

	function selectDate(date) {
		onChange?.(date, field.value);
		field.onChange(date);
		field.onBlur();
		setIsOpen(false);
	}

	return (
		<Field error={fieldState.error}>
			<ListGroup footnote={hint}>
				<DisclosureRow
					title={label}
					value={formatMediumDate(field.value)}
					isOpen={isOpen}
					onOpenChange={setIsOpen}
				>
					<DatePicker selectedDate={field.value} onDayPress={selectDate} {...calendarProps} />
				</DisclosureRow>
			</ListGroup>
		</Field>
	);
}
