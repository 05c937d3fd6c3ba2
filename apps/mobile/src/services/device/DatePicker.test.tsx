import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('Picker', { ...props, testID: 'picker' }),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function chooseDate(date) {
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
  } else {
    await fireEvent(screen.getByTestId('picker'), 'valueChange', {}, date);
    await fireEvent.press(screen.getByText('Done'));
  }
}

test('confirms the chosen date', async () => {
  const onConfirm = jest.fn();
  const chosenDate = new Date(2027, 0, 5);
  await render(
    <DatePicker
      mode="date"
      value={new Date(2027, 0, 11)}
      locale="uz"
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  await chooseDate(chosenDate);

  expect(onConfirm).toHaveBeenCalledWith(chosenDate);
});
