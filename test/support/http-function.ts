import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST } from '@dev/stack/addresses';
import express from 'express';
import type { HttpsFunction } from 'firebase-functions/v2/https';

const BODY_OPTIONS = {
  limit: '32mb',
  verify: (request: object, _response: object, rawBody: Buffer) => Object.assign(request, { rawBody }),
};

/** Serves an HTTP function in this process, with bodies parsed as Cloud Functions does. */
export async function startHttpFunction(httpFunction: HttpsFunction, requestedPort = 0) {
  const listener = express()
    .use(express.json(BODY_OPTIONS), express.urlencoded(BODY_OPTIONS), express.text(BODY_OPTIONS))
    .use(express.raw({ ...BODY_OPTIONS, type: '*/*' }))
    .use((request, response) => httpFunction(request as Parameters<HttpsFunction>[0], response))
    .listen(requestedPort, LOOPBACK_HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return { url: `http://${LOOPBACK_HOST}:${port}/`, stop: () => listener.close().closeAllConnections() };
}
