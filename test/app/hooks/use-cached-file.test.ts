import { waitFor } from '@testing-library/react-native';

import { useCachedFile } from '@/hooks/use-cached-file';

import { renderHookWithProviders, setOffline } from '../support/render';

async function renderFile(options) {
  const download = jest.fn(async () => ({ base64: 'AAAA', mimeType: 'image/jpeg' }));
  const view = await renderHookWithProviders(() => useCachedFile('logo', download), options);
  await waitFor(() => expect(view.result.current.status).not.toBe('loading'));
  return { ...view, download };
}

test('a downloaded image opens from its file after an offline restart', async () => {
  (await renderFile()).unmount();

  const { result, download } = await renderFile({ isOffline: true });

  expect(result.current.data).toMatch(/^file:/);
  expect(download).not.toHaveBeenCalled();
});

test('an image that was missing offline is downloaded on reconnection', async () => {
  const { result } = await renderFile({ isOffline: true });
  expect(result.current.status).toBe('offline');

  await setOffline(false);

  await waitFor(() => expect(result.current.status).toBe('ready'));
});
