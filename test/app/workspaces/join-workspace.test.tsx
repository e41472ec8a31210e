import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { JoinWorkspaceScreen } from '@/screens/join-workspace-screen';
import { DomainError } from '@core/errors/domain-error';

import { renderWithProviders } from '../support/render';

const mockRequestPermission = jest.fn();

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [null, mockRequestPermission],
}));

async function renderScreen({ granted = true } = {}) {
  mockRequestPermission.mockReset().mockResolvedValue({ granted });
  const redeemInvite = jest.fn(() => ({ workspaceId: 'workspace-1' }));
  await renderWithProviders(<JoinWorkspaceScreen route={{}} />, { callables: { redeemInvite } });
  return redeemInvite;
}

async function scanBarcode(data) {
  fireEvent.press(screen.getByText('Scan QR code'));
  await screen.findByText('Stop scanning');
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data });
}

test('the camera permission is not requested before the user scans', async () => {
  await renderScreen();
  expect(mockRequestPermission).not.toHaveBeenCalled();
});

test('a scanned invite is redeemed', async () => {
  const redeemInvite = await renderScreen();
  await scanBarcode('ACDE3467');
  await waitFor(() => expect(redeemInvite).toHaveBeenCalledWith({ code: 'ACDE3467' }));
});

test('scanning continues past a QR code that is no invite', async () => {
  await renderScreen();
  await scanBarcode('https://example.com');
  expect(screen.getByText('Stop scanning')).toBeOnTheScreen();
});

test('a refused permission leads to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScreen({ granted: false });
  fireEvent.press(screen.getByText('Scan QR code'));
  fireEvent.press(await screen.findByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();
});

test('an invalid invite names the next step', async () => {
  (await renderScreen()).mockRejectedValue(new DomainError('inviteNotValid'));
  await scanBarcode('ACDE3467');
  expect(await screen.findByText(/a new one from your admin/)).toBeOnTheScreen();
});

test('a member with a code for a higher role is told that their role stays', async () => {
  (await renderScreen()).mockReturnValue({ workspaceId: 'workspace-1', keptRole: 'viewer' });
  await scanBarcode('ACDE3467');
  expect(await screen.findByText(/already a member, as Viewer/)).toBeOnTheScreen();
});
