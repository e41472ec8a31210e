import { renderWithProviders } from '@test/app/support/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/lib/toast';

jest.useFakeTimers();

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function DraftField() {
  const [text, setText] = useState('');
  return <TextField label="Draft" value={text} onChangeText={setText} />;
}

function SheetWithOpener({ title = 'Filters', children }) {
  const [subject, setSubject] = useState(null);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setSubject(`${title} content`)} />
      <Sheet isOpen={subject !== null} title={title} onClose={() => setSubject(null)}>
        <Text>{subject}</Text>
        {children}
      </Sheet>
    </>
  );
}

async function openStackedSheets() {
  await renderWithProviders(
    <SheetWithOpener>
      <SheetWithOpener title="Region" />
    </SheetWithOpener>,
  );
  pressButton('Open Filters');
  pressButton('Open Region');
}

describe('Sheet', () => {
  test('keeps its last content while it slides away, then unmounts', async () => {
    const queryContent = () => screen.queryByText('Filters content', { includeHiddenElements: true });
    await renderWithProviders(<SheetWithOpener />);
    pressButton('Open Filters');

    pressButton('Close');

    expect(queryContent()).toBeOnTheScreen();
    await waitFor(() => expect(queryContent()).not.toBeOnTheScreen());
  });

  test('mounts its children afresh when reopened at once', async () => {
    await renderWithProviders(
      <SheetWithOpener>
        <DraftField />
      </SheetWithOpener>,
    );
    pressButton('Open Filters');
    fireEvent.changeText(screen.getByLabelText('Draft'), 'North');

    pressButton('Close');
    pressButton('Open Filters');

    expect(screen.getByLabelText('Draft')).toHaveDisplayValue('');
  });

  test('exposes only the topmost sheet to screen readers', async () => {
    await openStackedSheets();

    expect(screen.getByText('Region content')).toBeOnTheScreen();
    expect(screen.queryByText('Filters content')).not.toBeOnTheScreen();
  });

  test('closes only the topmost sheet on Android’s back button', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await openStackedSheets();

    act(() => void addBackListener.mock.lastCall[1]());

    expect(screen.queryByText('Region content')).not.toBeOnTheScreen();
    expect(screen.getByText('Filters content')).toBeOnTheScreen();
    platform.restore();
  });
});

test('Select searches a long list and reports the chosen value', async () => {
  const onChange = jest.fn();
  const options = Array.from({ length: 300 }, (_option, value) => ({ value, label: `Store ${value}` }));
  await renderWithProviders(<Select label="Store" options={options} value={null} onChange={onChange} />);
  pressButton('Store: Choose');

  fireEvent.changeText(screen.getByLabelText('Search'), 'store 250');
  fireEvent.press(await screen.findByRole('radio', { name: 'Store 250' }));

  expect(onChange).toHaveBeenCalledWith(250);
});

test('a busy ConfirmDialog ignores a second confirmation', async () => {
  const onConfirm = jest.fn();
  await renderWithProviders(
    <ConfirmDialog
      isOpen
      isBusy
      title="Delete?"
      message="Sure?"
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  pressButton('Delete');

  expect(onConfirm).not.toHaveBeenCalled();
});

describe('showToast', () => {
  test('runs its action once and hides', async () => {
    const onPress = jest.fn();
    await renderWithProviders(<></>);
    act(() => showToast('Row deleted', { action: { label: 'Undo', onPress } }));

    pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Row deleted')).not.toBeOnTheScreen();
  });

  test('does not repeat a message that is on screen', async () => {
    await renderWithProviders(<></>);
    AccessibilityInfo.announceForAccessibility.mockClear();

    act(() => showToast('Not saved', { tone: 'error' }));
    act(() => showToast('Not saved', { tone: 'error' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
  });
});
