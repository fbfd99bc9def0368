import { createElement } from 'react';

// A host element, because the logic tests load this file without React Native.
function Picker({ label, time, onChange }) {
	return createElement('TextInput', {
		'aria-label': `${label} picker`,
		value: time,
		onChangeText: onChange,
	});
}

/** @returns {import('@/device/timePicker').TimePickerService} A text input that takes `HH:mm`. */
export function createFakeTimePicker() {
	return { Picker };
}
