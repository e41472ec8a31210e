import androidDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CustomDates } from '@/components/filters/custom-dates';

import { renderWithProviders } from '../support/render';

const FACET = { name: 'day', type: 'date', extent: null };

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getDeviceTime = (dateTime) => new Date(dateTime).getTime();

/** Each driver opens a field's picker, and then acts as the library's native side does. */
function openAndroidPicker(label) {
  let closeDialog;
  androidDialog.open.mockReset().mockReturnValue(new Promise((resolve) => (closeDialog = resolve)));
  pressButton(label);
  const { value, minimumDate } = androidDialog.open.mock.lastCall[0];
  return {
    shownTime: value,
    minimumTime: minimumDate,
    confirm: (timestamp = value) => act(async () => closeDialog({ action: 'dateSetAction', timestamp })),
    dismiss: () => act(async () => closeDialog({ action: 'dismissedAction' })),
  };
}

function openIosPicker(label) {
  pressButton(label);
  const calendar = screen.UNSAFE_getByProps({ displayIOS: 'inline' });
  return {
    shownTime: calendar.props.date,
    minimumTime: calendar.props.minimumDate,
    confirm: async (timestamp) => {
      if (timestamp) fireEvent(calendar, 'change', { nativeEvent: { timestamp } });
      pressButton('Done');
    },
    dismiss: async () => pressButton('Close'),
  };
}

const openPicker = Platform.select({ android: openAndroidPicker, ios: openIosPicker });

async function renderRange(values) {
  const onChange = jest.fn();
  const selection = values && { field: 'day', type: 'date', op: 'between', values };
  await renderWithProviders(<CustomDates facet={FACET} selection={selection} onChange={onChange} />);
  return { listChanges: () => onChange.mock.calls.map(([filter]) => filter.values) };
}

test.each(['00:05', '23:55'])('reports the day picked at %s on the device', async (time) => {
  const { listChanges } = await renderRange();

  await openPicker('From').confirm(getDeviceTime(`2026-03-04T${time}`));

  expect(listChanges()).toEqual([['2026-03-04', null]]);
});

test.each(['2026-03-04', '2026-03-04 14:00:00'])('opens at the day of the bound %s', async (bound) => {
  await renderRange([bound, null]);

  expect(openPicker('From').shownTime).toBe(getDeviceTime('2026-03-04T12:00'));
});

test('offers no last day before the first', async () => {
  await renderRange(['2026-03-04', '2026-03-20']);

  expect(openPicker('To').minimumTime).toBe(getDeviceTime('2026-03-04T12:00'));
});

test('confirms the earliest allowed day in place of one before it', async () => {
  const { listChanges } = await renderRange(['2026-03-20', '2026-03-04']);

  await openPicker('To').confirm();

  expect(listChanges()).toEqual([['2026-03-20', '2026-03-20']]);
});

test('reports nothing when it is dismissed', async () => {
  const { listChanges } = await renderRange();

  await openPicker('From').dismiss();

  expect(listChanges()).toEqual([]);
});

test('opens again after it was dismissed', async () => {
  const { listChanges } = await renderRange(['2026-03-04', null]);
  await openPicker('From').dismiss();

  await openPicker('From').confirm(getDeviceTime('2026-03-09T12:00'));

  expect(listChanges()).toEqual([['2026-03-09', null]]);
});

test('clears one bound and keeps the other', async () => {
  const { listChanges } = await renderRange(['2026-03-04', '2026-03-20']);

  pressButton('Clear From');

  expect(listChanges()).toEqual([[null, '2026-03-20']]);
});
