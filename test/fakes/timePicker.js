import { createRef, useImperativeHandle } from 'react';

/**
 * @returns {import('@/device/timePicker').TimePickerService & { pickTime: (time: string) => void }}
 *   `pickTime` throws unless a picker is open.
 */
export function createFakeTimePicker() {
	const openPickerRef = createRef();

	function Picker({ onChange }) {
		useImperativeHandle(openPickerRef, () => ({ onChange }));
		return null;
	}

	return { Picker, pickTime: (time) => void openPickerRef.current.onChange(time) };
}
