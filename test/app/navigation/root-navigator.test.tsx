import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { deviceCache } from '@/lib/cache/entries';
import { getMemberScope } from '@/lib/cache/scopes';
import { restartListeners } from '@/lib/listeners';
import { RootNavigator } from '@/navigation/root-navigator';
import * as liveSources from '@/services/live-sources';
import * as sharedFiles from '@/services/shared-files';
import { useSessionStore } from '@/stores/session-store';

import { installFakeBackend } from '../support/fake-backend';
import { AppProviders, createMember, prepareApp, SESSION, setOffline, WORKSPACE } from '../support/render';

jest.useFakeTimers();
jest.mock('expo-linking', () => ({ createURL: (path) => `tallgrass://${path}`, useLinkingURL: () => null }));

const SUPPORT_DOCUMENTS = {
  members: [createMember('viewer'), createMember('viewer', 'support')],
  workspaces: [WORKSPACE, { ...WORKSPACE, id: 'support', name: 'Support' }],
  dashboards: [
    {
      id: 'tickets',
      workspaceId: 'support',
      title: 'Tickets',
      ownerId: 'grace',
      state: 'published',
      widgetIds: [],
      updatedAt: 0,
    },
  ],
};
const DASHBOARD_LINK = 'tallgrass://dashboards/tickets';

function Navigator() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return <RootNavigator isSignedIn={isSignedIn} onReady={jest.fn()} />;
}

function renderApp(options, sessionState = {}) {
  const backend = prepareApp(options);
  useSessionStore.setState(sessionState);
  render(<Navigator />, { wrapper: AppProviders });
  return backend;
}

const findHeading = (name) => screen.findByRole('heading', { name }, { timeout: 20_000 });

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({ url }));
}

test.each([
  ['viewer', ['Portal', 'Alerts and mail', 'Workspace', 'Switch workspace', 'Settings']],
  [
    'analyst',
    [
      'Portal',
      'Alerts and mail',
      'Dashboards',
      'Datasets',
      'Explore',
      'Create dashboard',
      'Workspace',
      'Switch workspace',
      'Settings',
    ],
  ],
  [
    'admin',
    [
      'Portal',
      'Alerts and mail',
      'Dashboards',
      'Datasets',
      'Explore',
      'Create dashboard',
      'Members',
      'Workspace',
      'Switch workspace',
      'Settings',
    ],
  ],
])('the menu lists what the role %s may open', async (role, expectedLabels) => {
  renderApp({ role });
  await findHeading('No published dashboards');

  fireEvent.press(screen.getByRole('button', { name: 'Open menu' }));
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  // The drawer reveals its content through animated props, which Jest does not apply.
  const rows = within(screen.getByLabelText('Menu', { hidden: true })).getAllByRole('button', {
    hidden: true,
  });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(expectedLabels);
});

test('a link to a screen above the role is refused', async () => {
  renderApp({ role: 'viewer' });
  await findHeading('Sales Ops');

  await openLink('tallgrass://editor');

  expect(await findHeading('Not available in your role')).toBeOnTheScreen();
});

test("a dashboard link selects the dashboard's workspace", async () => {
  renderApp({ documents: SUPPORT_DOCUMENTS });
  await findHeading('Sales Ops');

  await openLink(DASHBOARD_LINK);

  expect(await findHeading('Tickets')).toBeOnTheScreen();
  expect(useSessionStore.getState().selection.workspaceId).toBe('support');
});

test("a link to one of the portal's dashboards reads no document", async () => {
  const dashboards = [{ ...SUPPORT_DOCUMENTS.dashboards[0], workspaceId: WORKSPACE.id }];
  renderApp({ documents: { dashboards } });
  await screen.findByText('Tickets');
  const listen = jest.spyOn(liveSources, 'listenToSource');
  listen.mockClear();

  await openLink(DASHBOARD_LINK);

  expect(await findHeading('Tickets')).toBeOnTheScreen();
  expect(listen).not.toHaveBeenCalled();
});

test('a dashboard link that starts the app opens above the portal', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(DASHBOARD_LINK);

  renderApp({ documents: SUPPORT_DOCUMENTS });

  expect(await findHeading('Tickets')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('a link that arrives on the sign-in screen opens above the portal after sign-in', async () => {
  renderApp({ documents: SUPPORT_DOCUMENTS }, { session: null, selection: null });
  await findHeading('See how your business grows');
  await openLink(DASHBOARD_LINK);

  await act(async () => useSessionStore.setState({ session: SESSION }));

  expect(await findHeading('Tickets')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('a removed member is taken to the workspace picker', async () => {
  const { setDocuments } = renderApp();
  await findHeading('Sales Ops');

  await setDocuments('members', []);

  expect(await findHeading('Create or join a workspace')).toBeOnTheScreen();
});

test('a workspace opens although the phone does not know its time zone', async () => {
  renderApp({ documents: { workspaces: [{ ...WORKSPACE, timeZone: 'Europe/Renamed' }] } });

  expect(await findHeading('No published dashboards')).toBeOnTheScreen();
});

test('a refusal reveals a demotion that no snapshot reported', async () => {
  const { setDocumentsSilently, failListeners } = renderApp();
  await findHeading('Sales Ops');
  await openLink('tallgrass://datasets');
  await findHeading('Datasets');

  setDocumentsSilently('members', [createMember('viewer')]);
  await failListeners({ collection: 'datasets' }, 'accessDenied');

  expect(await findHeading('Not available in your role')).toBeOnTheScreen();
});

describe('a device that stays offline', () => {
  const imageAddress = { scope: getMemberScope(createMember('admin')), key: 'image' };

  async function restartOfflineAfter(dayCount) {
    renderApp();
    await findHeading('No published dashboards');
    await deviceCache.writeFile(imageAddress, 'AAAA');
    screen.unmount();

    jest.setSystemTime(Date.now() + dayCount * 86_400_000);
    prepareApp({ isOffline: true });
    liveSources.listenToSource.mockImplementation(() => () => undefined);
    render(<Navigator />, { wrapper: AppProviders });
  }

  test('opens the portal after 13 days', async () => {
    await restartOfflineAfter(13);

    expect(await findHeading('No published dashboards')).toBeOnTheScreen();
  });

  test('asks for a connection after 14 days, and keeps no data or file of the workspace', async () => {
    const removeSharedFiles = jest.spyOn(sharedFiles, 'removeSharedFiles');
    await restartOfflineAfter(14);

    await findHeading('Connect to continue');
    await act(() => deviceCache.getUsedBytes());
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(WORKSPACE.id))).toEqual([]);
    expect(removeSharedFiles).toHaveBeenCalled();
  });

  test('opens the portal again once the server confirms the membership', async () => {
    await restartOfflineAfter(14);
    await findHeading('Connect to continue');

    installFakeBackend({ documents: { members: [createMember('admin')], workspaces: [WORKSPACE] } });
    await setOffline(false);
    await act(async () => restartListeners());

    expect(await findHeading('No published dashboards')).toBeOnTheScreen();
  });
});
