import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(value = null) {
  const props = { label: 'Fix by', value, onSelect: jest.fn(), onCancel: jest.fn() };
  render(<DatePicker {...props} />);
  return props;
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('opens the dialog on the local day of the value', () => {
    renderPicker('2027-03-23');

    expect(getDialogOptions().value).toEqual(new Date(2027, 2, 23));
  });

  test('selects the day that the dialog reports', () => {
    const { onSelect } = renderPicker();

    getDialogOptions().onValueChange({}, new Date(2027, 2, 23, 23, 30));

    expect(onSelect).toHaveBeenCalledWith('2027-03-23');
  });

  test('cancels when the dialog is dismissed', () => {
    const { onCancel } = renderPicker();

    getDialogOptions().onDismiss();

    expect(onCancel).toHaveBeenCalled();
  });

  test('does not reopen the dialog when the form renders again', () => {
    const props = renderPicker();

    screen.rerender(<DatePicker {...props} onSelect={jest.fn()} onCancel={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  const changeCalendar = (date) =>
    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, date));
  const pressDone = () => fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('selects nothing before Done', () => {
    const { onSelect } = renderPicker();

    changeCalendar(new Date(2027, 2, 23));

    expect(onSelect).not.toHaveBeenCalled();
  });

  test("selects the calendar's day on Done", () => {
    const { onSelect } = renderPicker();

    changeCalendar(new Date(2027, 2, 23, 0, 30));
    pressDone();

    expect(onSelect).toHaveBeenCalledWith('2027-03-23');
  });

  test('selects the initial day, for which the calendar reports no change', () => {
    const { onSelect } = renderPicker('2027-03-23');

    pressDone();

    expect(onSelect).toHaveBeenCalledWith('2027-03-23');
  });
});
