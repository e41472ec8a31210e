import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { getWidgetTitles, pressControl, renderEditor } from './render-editor';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

async function startWidget(typeName) {
  await pressControl('Add widget');
  await pressControl(new RegExp(`^${typeName}`));
}

beforeEach(() => jest.clearAllMocks());

describe('widget list', () => {
  it.each([
    ['Move up', ['B', 'A', 'C']],
    ['Move down', ['A', 'C', 'B']],
    ['Duplicate', ['A', 'B', 'B', 'C']],
    ['Remove', ['A', 'C']],
  ])('applies %s to the middle widget', async (action, expected) => {
    await renderEditor(['A', 'B', 'C']);
    await pressControl('Actions for B');
    await pressControl(action);
    await waitFor(() => expect(getWidgetTitles()).toEqual(expected));
  });

  it('restores a removed widget at its index on Undo', async () => {
    await renderEditor(['A', 'B', 'C']);
    await pressControl('Actions for B');
    await pressControl('Remove');
    await pressControl('Undo');
    await waitFor(() => expect(getWidgetTitles()).toEqual(['A', 'B', 'C']));
  });

  it('disables Add widget at 20 widgets', async () => {
    await renderEditor([...'ABCDEFGHIJKLMNOPQRST']);
    expect(screen.getByLabelText('Add widget')).toBeDisabled();
  });
});

describe('widget form', () => {
  it('adds a titled chart in three taps', async () => {
    await renderEditor();
    await startWidget('Bar');
    await screen.findByLabelText('Measure: Amount');
    await pressControl('Add');
    await waitFor(() => expect(getWidgetTitles()).toEqual(['Amount by Region']));
  });

  it('disables Sum for a text measure', async () => {
    await renderEditor();
    await startWidget('KPI');
    await pressControl('Measure: Amount');
    await pressControl('Customer', 'radio');
    expect(await screen.findByRole('radio', { name: 'Sum' })).toBeDisabled();
  });

  it('replaces the edited widget in place', async () => {
    await renderEditor(['A', 'B']);
    await pressControl('Actions for A');
    await pressControl('Edit');
    fireEvent.changeText(await screen.findByLabelText('Widget title'), 'Revenue');
    await pressControl('Apply');
    await waitFor(() => expect(getWidgetTitles()).toEqual(['Revenue', 'B']));
  });

  it('refuses a target that is not a number', async () => {
    await renderEditor();
    await startWidget('KPI');
    await pressControl(/^More/);
    fireEvent.changeText(await screen.findByLabelText('Target'), 'a lot');
    await pressControl('Add');
    expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
  });

  it('stores the target of a percentage as a fraction', async () => {
    const saveDashboard = await renderEditor();
    await startWidget('KPI');
    await pressControl(/^More/);
    await pressControl('Percent', 'radio');
    fireEvent.changeText(await screen.findByLabelText('Target in percent'), '95');
    await pressControl('Add');
    await screen.findByText('Unsaved changes');
    await pressControl('Save');
    await screen.findByText('All changes saved');
    expect(saveDashboard.mock.lastCall[0].widgets[0].options.target).toBe(0.95);
  });

  it('asks before it discards typed text', async () => {
    await renderEditor();
    await startWidget('Bar');
    fireEvent.changeText(await screen.findByLabelText('Widget title'), 'Revenue');
    await pressControl('Cancel');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('asks for no photo permission before a picture is chosen', async () => {
    await renderEditor();
    await startWidget('Image');
    await screen.findByText('No picture yet');
    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  it('links to the system settings when photo access is refused', async () => {
    await renderEditor();
    await startWidget('Image');
    await pressControl('Choose a picture');
    await pressControl('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('choosing another dataset', () => {
  const NORTH_PRICES = {
    measure: 'Unit price',
    aggregation: 'max',
    localFilters: [{ field: 'Region', type: 'text', op: 'in', values: ['North'] }],
  };

  async function chooseDataset(name) {
    const saveDashboard = await renderEditor(['A'], { definition: NORTH_PRICES });
    for (const label of ['Actions for A', 'Edit', 'Dataset: Orders']) await pressControl(label);
    await pressControl(new RegExp(`^${name}`), 'radio');
    await screen.findByLabelText(`Dataset: ${name}`);
    await screen.findByLabelText('Measure: Unit price');
    return saveDashboard;
  }

  it('keeps the measure and the filter that it has fields for', async () => {
    const saveDashboard = await chooseDataset('Archive');
    await pressControl('Apply');
    await screen.findByText('Unsaved changes');
    await pressControl('Save');
    await screen.findByText('All changes saved');
    expect(saveDashboard.mock.lastCall[0].widgets[0]).toMatchObject({
      ...NORTH_PRICES,
      datasetId: 'archive',
    });
  });

  it('can be applied only once the author removes a filter that it has no field for', async () => {
    await chooseDataset('Returns');
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
    await pressControl('Remove Filter: Region');
    expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
  });
});
