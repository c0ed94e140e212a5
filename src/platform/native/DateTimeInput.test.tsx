import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeInput } from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: props => {
    const { View } = require('react-native');
    return <View testID="picker" {...props} />;
  },
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker(mode, value) {
  const onChange = jest.fn();
  render(<DateTimeInput mode={mode} label="Due" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Due:/ }));
  const pickerProps =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByTestId('picker').props;
  return { onChange, pickerProps };
}

function chooseDate(pickerProps, date) {
  act(() => pickerProps.onValueChange({}, date));
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

it('opens at the local midnight of the value, not at that of UTC', () => {
  expect(openPicker('date', '2027-01-10').pickerProps.value).toEqual(new Date(2027, 0, 10));
});

it('reports the local day of a late evening', () => {
  const { onChange, pickerProps } = openPicker('date', '2027-01-10');
  chooseDate(pickerProps, new Date(2027, 2, 28, 23, 30));
  expect(onChange.mock.calls).toEqual([['2027-03-28']]);
});

it('reports a time on the 24-hour clock', () => {
  const { onChange, pickerProps } = openPicker('time', null);
  chooseDate(pickerProps, new Date(2027, 0, 10, 17, 5));
  expect(onChange.mock.calls).toEqual([['17:05']]);
});
