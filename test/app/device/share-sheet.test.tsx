import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import * as pdfExport from '@/dashboard/pdf/use-pdf-export';
import * as firebase from '@/lib/firebase';

import { pressButtons, renderWidget } from '../dashboard/analysis/support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'AAH/' }));

const LINK_START = 'https://functions.example.com/mailLink?open=dashboards%2Fsales%3Fview%3D';

beforeEach(async () => {
  jest.clearAllMocks();
  jest
    .spyOn(firebase, 'getFunctionUrl')
    .mockImplementation((name) => `https://functions.example.com/${name}`);
  await renderWidget({ type: 'bar', dimension: 'region' });
});

describe('a chart', () => {
  test.each([
    ['Share CSV', 'text/csv', 'public.comma-separated-values-text'],
    ['Share image', 'image/png', 'public.png'],
  ])('%s opens the share sheet with a written file of type %s', async (buttonName, mimeType, UTI) => {
    await pressButtons(/^More actions/, 'Share', buttonName);

    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri, options] = shareAsync.mock.lastCall;
    expect(await new File(uri).bytes()).not.toHaveLength(0);
    expect(options).toEqual({ mimeType, UTI, dialogTitle: 'Amount by region' });
  });

  test('reports a share sheet that does not open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));

    await pressButtons(/^More actions/, 'Share', 'Share CSV');

    // The toast is a sibling of the modal sheet.
    expect(await screen.findByText(/could not be shared/, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('a dashboard', () => {
  test('is shared as its title and an https link', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

    await pressButtons('Send as link or PDF', 'Share link');

    expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining(`Sales\n${LINK_START}`) });
  });

  test('has its link copied to the clipboard', async () => {
    await pressButtons('Send as link or PDF', 'Copy link');

    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(LINK_START));
  });

  test('keeps the phone awake while its PDF is written', async () => {
    // The export begins with a dynamic import, which Jest cannot run.
    jest.spyOn(pdfExport, 'usePdfExport').mockReturnValue({ progress: 0.5 });

    await pressButtons('Send as link or PDF');

    expect(useKeepAwake).toHaveBeenCalled();
  });
});
