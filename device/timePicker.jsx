import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/**
 * @typedef {object} PickerProps
 * @property {string} label
 * @property {string} time `HH:mm`.
 * @property {(time: string) => void} onChange
 * @property {() => void} onClose Called when the picker has closed itself.
 */

/**
 * @typedef {object} TimePickerService
 * @property {import('react').ComponentType<PickerProps>} Picker Open for as long as it is mounted.
 */

// The picker runs in UTC, because after travel Hermes and the phone disagree on the local zone.
function buildPickerOptions(time) {
	return { mode: 'time', timeZoneName: 'UTC', value: new Date(`2000-01-01T${time}:00Z`) };
}

function toClockTime(date) {
	return date.toISOString().slice(11, 16);
}

function WheelPicker({ label, time, onChange }) {
	return (
		<DateTimePicker
			{...buildPickerOptions(time)}
			display="spinner"
			accessibilityLabel={label}
			onValueChange={(event, date) => onChange(toClockTime(date))}
		/>
	);
}

function DialogPicker({ time, onChange, onClose }) {
	const openDialog = useEffectEvent(() =>
		DateTimePickerAndroid.open({
			...buildPickerOptions(time),
			onValueChange(event, date) {
				onClose();
				onChange(toClockTime(date));
			},
			onDismiss: onClose,
		}),
	);

	useEffect(() => {
		openDialog();
	}, []);
	return null;
}

/** @type {TimePickerService} */
export const timePicker = { Picker: Platform.OS === 'ios' ? WheelPicker : DialogPicker };
