import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '@/context/ServicesProvider';
import { formatClockTime } from '@/lib/formatZonedTimes';

import DisclosureRow from './disclosure-row';

/**
 * A row that opens the phone's time picker.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.label] Names the time for screen readers, if `title` is not enough.
 * @param {string} props.time `HH:mm`.
 * @param {(time: string) => void} props.onChange
 */
export default function TimeRow({ title, label = title, time, onChange }) {
	const { Picker } = useServices().timePicker;
	const [isOpen, setIsOpen] = useState(false);

	return (
		<DisclosureRow
			title={title}
			label={label}
			value={formatClockTime(time)}
			isOpen={isOpen}
			onOpenChange={setIsOpen}
		>
			<View className="items-center">
				<Picker label={label} time={time} onChange={onChange} onClose={() => setIsOpen(false)} />
			</View>
		</DisclosureRow>
	);
}
