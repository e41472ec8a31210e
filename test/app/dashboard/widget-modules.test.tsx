import { fireEvent, screen, within } from '@testing-library/react-native';
import { getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import { hasQuery, WIDGET_TYPES } from '@core/widgets/widgets';
import { ORDERS_PROFILE } from '@test/support/field-profiles';

import { WidgetGallery } from '@/dashboard/editor/widget-form/widget-gallery';
import { WIDGET_MODULES } from '@/dashboard/widgets/widget-modules';
import { DashboardsScreen } from '@/screens/dashboards-screen';
import { EditorScreen } from '@/screens/editor-screen';
import { PortalScreen } from '@/screens/portal-screen';

import { renderWithProviders } from '../support/render';
import { createWidgetDocuments, DASHBOARD, renderDashboard } from './render-dashboard';

jest.useFakeTimers();
jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  query: jest.fn(),
  where: jest.fn(),
  getDocFromServer: jest.fn(),
  getDocsFromServer: jest.fn(),
}));
jest.mock('@/lib/firebase', () => ({ getFirebase: () => ({}), getDocumentRef: jest.fn() }));

const BAR = { type: 'bar', dimension: 'region' };
const NEWER_TYPE = { type: 'sunburst', title: 'Mix' };
const NEWER_OPTION = { ...BAR, title: 'Mix', options: { hasShadow: true } };
const ROWS = [['2026-06-01', 10, 'North']];
const UPDATE_TEXT = 'Update the app to see this';
const REFUSAL_TEXT = /Update the app to edit, copy or publish it/;

describe('WIDGET_MODULES', () => {
  it.each(WIDGET_TYPES)('agrees with the traits on whether a %s has a query', (type) => {
    expect(WIDGET_MODULES[type].kind === 'query').toBe(hasQuery({ type }));
  });

  it.each(WIDGET_TYPES.filter((type) => hasQuery({ type })))('proposes a complete %s', (type) => {
    const { createDefault, isComplete } = WIDGET_MODULES[type].form;
    expect(isComplete(createDefault(ORDERS_PROFILE), ORDERS_PROFILE.fields)).toBe(true);
  });
});

describe('a widget that is newer than the app', () => {
  function mockServerDocuments(definitions, dashboardChanges = {}) {
    const toSnapshot = ({ id, ...data }) => ({ id, exists: () => true, data: () => data });
    getDocFromServer.mockResolvedValue(toSnapshot({ ...DASHBOARD, ...dashboardChanges }));
    getDocsFromServer.mockResolvedValue({ docs: createWidgetDocuments(definitions).map(toSnapshot) });
  }

  it.each([
    ['type', NEWER_TYPE],
    ['option', NEWER_OPTION],
  ])('asks for an update in the tile of an unknown %s', async (_part, definition) => {
    await renderDashboard([definition], ROWS);

    expect(within(await screen.findByLabelText('Mix')).getByText(UPDATE_TEXT)).toBeVisible();
  });

  it('leaves the other tiles working', async () => {
    await renderDashboard([NEWER_TYPE, BAR], ROWS);

    expect(await screen.findByLabelText(/^North: 10/)).toBeVisible();
  });

  it('asks for an update on the portal card', async () => {
    const dashboard = { ...DASHBOARD, widgetIds: ['sales_0'], leadWidget: NEWER_TYPE };
    await renderWithProviders(<PortalScreen />, { documents: { dashboards: [dashboard] } });

    expect(await screen.findByText(UPDATE_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['widget', [BAR, NEWER_OPTION], {}],
    ['dashboard property', [BAR], { backgroundImage: 'grass' }],
  ])('keeps a dashboard with an unknown %s out of the editor', async (_part, definitions, changes) => {
    mockServerDocuments(definitions, changes);
    await renderDashboard([], [], { component: EditorScreen });

    expect(await screen.findByText(REFUSAL_TEXT)).toBeVisible();
  });

  it('refuses to copy its dashboard', async () => {
    mockServerDocuments([BAR, NEWER_TYPE]);
    await renderDashboard([], [], { component: DashboardsScreen });

    fireEvent.press(await screen.findByRole('button', { name: 'Actions for Sales' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Duplicate' }));

    expect(await screen.findByText(REFUSAL_TEXT)).toBeOnTheScreen();
  });
});

it('keeps the cards of the gallery mounted and in order when recommendations arrive', () => {
  renderWithProviders(<WidgetGallery recommendedTypes={[]} onSelect={jest.fn()} />);
  const cards = screen.getAllByRole('button');

  screen.rerender(<WidgetGallery recommendedTypes={['funnel']} onSelect={jest.fn()} />);

  expect(screen.getAllByRole('button').map((card) => cards.indexOf(card))).toEqual([...WIDGET_TYPES.keys()]);
});
