import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { timePicker } from '../timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
	__esModule: true,
	default: jest.fn(() => null),
	DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker(onChange) {
	render(<timePicker.Picker label="Time" time="21:30" onChange={onChange} onClose={jest.fn()} />);
	return Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open }).mock
		.lastCall[0];
}

it('opens on the given time, in UTC', () => {
	expect(openPicker(jest.fn())).toMatchObject({
		mode: 'time',
		timeZoneName: 'UTC',
		value: new Date('2000-01-01T21:30Z'),
	});
});

it('reports the picked time as HH:mm', () => {
	const onChange = jest.fn();

	openPicker(onChange).onValueChange({}, new Date('2026-06-15T07:05Z'));

	expect(onChange).toHaveBeenCalledWith('07:05');
});
