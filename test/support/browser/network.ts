import { WEB_URL } from '@dev/stack/environment';
import type { BrowserContext, Page } from '@playwright/test';

const isAppFile = (url: URL) => url.origin === WEB_URL;
const isServerRequest = (url: URL) => !isAppFile(url);

/** Serves the app's own files whatever the network's state, as they are on a phone once it is installed. */
export async function installApp(context: BrowserContext): Promise<void> {
  await context.route(isAppFile, async (route) => route.fulfill({ response: await route.fetch() }));
}

/** Airplane mode. `page.reload()` then restarts the app without a network. */
export async function goOffline(context: BrowserContext): Promise<void> {
  await installApp(context);
  await context.setOffline(true);
}

/** The device has a network, but every new connection to Firebase is refused. */
export async function refuseServer(context: BrowserContext): Promise<void> {
  await context.route(isServerRequest, (route) => route.abort('connectionrefused'));
}

/** The device has a network, but no new request to Firebase is ever answered. */
export async function stallServer(context: BrowserContext): Promise<void> {
  await context.route(isServerRequest, () => undefined);
}

/** No query of a dataset is answered from now on. Dashboards still get their widgets' definitions. */
export async function stallQueries(page: Page): Promise<void> {
  await page.route('**/aggregate', async (route) => {
    if (route.request().postData()?.includes('"definitions"')) await route.continue();
  });
}

export async function goOnline(context: BrowserContext): Promise<void> {
  await context.unroute(isServerRequest);
  await context.setOffline(false);
}
