const INPUT_STYLE = { margin: 12, padding: 10, fontSize: 18, borderRadius: 12 };

function Picker({ label, time, onChange }) {
	return (
		<input
			type="time"
			aria-label={label}
			defaultValue={time}
			style={INPUT_STYLE}
			onChange={({ target }) => target.value && onChange(target.value)}
		/>
	);
}

/** @returns {import('@/device/timePicker').TimePickerService} The browser's time input. */
export function createFakeTimePicker() {
	return { Picker };
}
