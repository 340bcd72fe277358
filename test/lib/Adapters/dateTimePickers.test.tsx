import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AndroidDateTimePicker} from '../../../lib/Adapters/AndroidDateTimePicker';
import {IosDateTimePicker} from '../../../lib/Adapters/IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props = {
  mode: 'time',
  title: 'When',
  value: '18:00',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
} as const;
const SELECTED_DATE = new Date('2027-03-28T07:05:00Z');
const CASES = [
  {mode: 'time', value: '18:00', expectedValue: '07:05'},
  {mode: 'date', value: '2027-01-13', expectedValue: '2027-03-28'},
] as const;

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const openDialog = DateTimePickerAndroid.open as jest.Mock;

  test.each(CASES)('confirms a $mode', ({mode, value, expectedValue}) => {
    render(<AndroidDateTimePicker {...props} mode={mode} value={value} />);
    openDialog.mock.lastCall[0].onValueChange({}, SELECTED_DATE);
    expect(props.onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  test('opens on the given dates in UTC', () => {
    render(
      <AndroidDateTimePicker
        {...props}
        mode="date"
        value="2027-01-13"
        minimumDate="2027-01-10"
      />,
    );
    expect(openDialog.mock.lastCall[0]).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2027-01-13T00:00:00Z'),
      minimumDate: new Date('2027-01-10T00:00:00Z'),
    });
  });

  test.each(['onDismiss', 'onError'])('%s dismisses', callbackName => {
    render(<AndroidDateTimePicker {...props} />);
    openDialog.mock.lastCall[0][callbackName]();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('new callbacks do not reopen the dialog', () => {
    render(<AndroidDateTimePicker {...props} />);
    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    render(<AndroidDateTimePicker {...props} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  test.each(CASES)('Done confirms a $mode', ({mode, value, expectedValue}) => {
    render(<IosDateTimePicker {...props} mode={mode} value={value} />);
    fireEvent(screen.getByLabelText('When'), 'valueChange', {}, SELECTED_DATE);
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    expect(props.onConfirm.mock.calls).toEqual([[expectedValue]]);
  });

  test('Cancel dismisses', () => {
    render(<IosDateTimePicker {...props} />);
    fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });
});
