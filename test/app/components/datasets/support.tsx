import { useNavigation, useRoute } from '@react-navigation/native';
import { renderWithProviders, SESSION, WORKSPACE } from '@test/app/support/render';
import { act, fireEvent, screen } from '@testing-library/react-native';

// Lists, toasts and queries update from timers, which must fire inside act().
jest.useFakeTimers();

export const ORDERS = {
  id: 'orders',
  workspaceId: WORKSPACE.id,
  ownerId: SESSION.userId,
  name: 'Orders',
  fields: [
    { name: 'region', type: 'text' },
    { name: 'amount', type: 'number' },
    { name: 'day', type: 'date' },
  ],
  rowCount: 3,
  version: 4,
  updatedAt: 0,
};

export function renderDatasetScreen(Screen, { dataset, documents, ...options } = {}) {
  function RoutedScreen() {
    return <Screen navigation={useNavigation()} route={useRoute()} />;
  }
  return renderWithProviders(<RoutedScreen />, {
    role: 'analyst',
    documents: { datasets: [{ ...ORDERS, ...dataset }], ...documents },
    ...options,
  });
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  fireEvent.press(control);
  await act(() => jest.advanceTimersByTimeAsync(10));
}

/** A callable that records its input and never answers, so that the screen stays open. */
export function createPendingCallable() {
  return jest.fn(() => new Promise(() => {}));
}
