import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';
import type { DateTimePickerProps } from '../services/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const dialog = jest.mocked(DateTimePickerAndroid);
const spinner = jest.mocked(DateTimePicker);
const chosenDate = new Date(2027, 0, 11, 21, 30);
const changeEvent = { nativeEvent: { timestamp: chosenDate.getTime(), utcOffset: 60 } };

function renderPicker(platform: 'ios' | 'android'): DateTimePickerProps {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const props: DateTimePickerProps = {
    mode: 'time',
    value: new Date(2027, 0, 11, 7, 0),
    language: 'de',
    accentColor: '#E0BC7A',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<NativeDateTimePicker {...props} />);
  return props;
}

test('the iOS spinner uses the app language', () => {
  renderPicker('ios');

  expect(spinner.mock.lastCall?.[0]).toMatchObject({ display: 'spinner', locale: 'de-DE' });
});

test('the iOS spinner reports a value and stays open', () => {
  const { onChange, onClose } = renderPicker('ios');
  spinner.mock.lastCall?.[0].onValueChange?.(changeEvent, chosenDate);

  expect(onChange).toHaveBeenCalledWith(chosenDate);
  expect(onClose).not.toHaveBeenCalled();
});

test('the Android dialog reports a value and closes', () => {
  const { onChange, onClose } = renderPicker('android');
  dialog.open.mock.lastCall?.[0].onValueChange?.(changeEvent, chosenDate);

  expect(onChange).toHaveBeenCalledWith(chosenDate);
  expect(onClose).toHaveBeenCalled();
});

test('cancelling the Android dialog closes it without a value', () => {
  const { onChange, onClose } = renderPicker('android');
  dialog.open.mock.lastCall?.[0].onDismiss?.();

  expect(onChange).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalled();
});

test('a render with new handlers does not open the Android dialog again', () => {
  const props = renderPicker('android');
  screen.rerender(<NativeDateTimePicker {...props} onChange={jest.fn()} onClose={jest.fn()} />);

  expect(dialog.open).toHaveBeenCalledTimes(1);
});

test('unmounting dismisses the Android dialog', () => {
  renderPicker('android');
  screen.unmount();

  expect(dialog.dismiss).toHaveBeenCalledWith('time');
});
