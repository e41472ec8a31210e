import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { renderWithProviders } from '@test/app/support/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateField } from '@/components/ui/date-field';

function pickDate(date) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  fireEvent.press(screen.getByRole('button', { name: 'From' }));
  if (Platform.OS === 'android') {
    act(() => openDialog.mock.lastCall[0].onValueChange({}, date));
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test.each(['00:05', '23:55'])('reports the day picked at %s on the device', async (time) => {
  const onChange = jest.fn();
  await renderWithProviders(<DateField label="From" value={null} onChange={onChange} />);

  pickDate(new Date(`2026-03-04T${time}`));

  expect(onChange).toHaveBeenCalledWith('2026-03-04');
});

test('clears its date', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<DateField label="From" value="2026-03-04" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear From' }));

  expect(onChange).toHaveBeenCalledWith(null);
});
