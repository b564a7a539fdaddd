import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { ThemeProvider } from '@rneui/themed';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { themes } from '../../theme';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-26T10:00:00Z');
const onConfirm = jest.fn();
const onCancel = jest.fn();

function createPicker() {
  return (
    <ThemeProvider theme={themes.light}>
      <DatePicker
        mode="date"
        value={new Date('2027-01-11T10:00:00Z')}
        confirmLabel="Done"
        cancelLabel="Cancel"
        onConfirm={date => onConfirm(date)}
        onCancel={() => onCancel()}
      />
    </ThemeProvider>
  );
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  test('the turned wheels count only on Done', () => {
    render(createPicker());
    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      {},
      PICKED_DATE,
    );
    expect(onConfirm).not.toHaveBeenCalled();
    fireEvent.press(screen.getByText('Done'));
    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('Cancel cancels', () => {
    render(createPicker());
    fireEvent.press(screen.getByText('Cancel'));
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('a new render does not reopen the dialog', () => {
    render(createPicker());
    screen.rerender(createPicker());
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('the dialog confirms its date', () => {
    render(createPicker());
    getDialogOptions().onValueChange({}, PICKED_DATE);
    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('a dismissed dialog cancels', () => {
    render(createPicker());
    getDialogOptions().onDismiss();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
