import { once } from 'node:events';
import { createServer } from 'node:http';

import { LOOPBACK_HOST } from '@dev/stack/addresses';
import { isPortListening } from '@dev/stack/emulators';
import { PORTS } from '@dev/stack/environment';
import { runExpo } from '@dev/stack/run-node';
import sirv from 'sirv';

/** Serves a static export of the dev entry until this process exits, unless the app is already being served. */
export async function ensureWebServer() {
  if (await isPortListening(PORTS.web)) return;
  if (!process.env.TALLGRASS_SKIP_EXPORT) {
    await runExpo(['export', '--platform', 'web', '--no-minify'], {
      cwd: 'dev',
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  const server = createServer(sirv('dev/dist', { single: true, etag: true }));
  await once(server.listen(PORTS.web, LOOPBACK_HOST).unref(), 'listening');
}
