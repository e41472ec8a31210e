// One browser test's server: the dev functions bundle in the worker's own process, over an empty Firestore project.
// The Functions emulator would start a 130 MB process for each function and for each concurrent call.
import { createRequire } from 'node:module';
import path from 'node:path';

import { LOOPBACK_HOST } from '@dev/stack/addresses';
import { DEV_FUNCTIONS_BUNDLE } from '@dev/stack/emulators';
import { FUNCTIONS_URL, PORTS } from '@dev/stack/environment';
import { getDatabase } from '@server/platform/firebase';
import express from 'express';
import { deleteApp } from 'firebase-admin/app';

import { initializeIsolatedApp } from '../admin-app';
import { startHttpFunction } from '../http-function';

const DOCUMENT_CREATED_EVENT = 'google.cloud.firestore.document.v1.created';

function loadFunctions() {
  return createRequire(__filename)(path.resolve(DEV_FUNCTIONS_BUNDLE));
}

function createRouter(functions, invocations: Promise<unknown>[]) {
  const router = express();
  for (const [name, handleRequest] of Object.entries(functions)) {
    router.use(`${new URL(FUNCTIONS_URL).pathname}/${name}`, (request, response) => {
      invocations.push(handleRequest(request, response));
    });
  }
  return router;
}

/** Fires an `onDocumentCreated` trigger on a top-level collection. The returned function ends its jobs. */
function watchTrigger(trigger, invocations: Promise<unknown>[]) {
  const { document: pathPattern } = trigger.__endpoint.eventTrigger.eventFilterPathPatterns;
  const [, collectionId, parameterName] = pathPattern.match(/^(\w+)\/\{(\w+)\}$/);
  const collection = getDatabase().collection(collectionId);
  const creationKeys = new Set<string>();
  const unsubscribe = collection.onSnapshot((snapshot) => {
    for (const { doc } of snapshot.docChanges()) {
      // A document that is deleted and created again between two snapshots is reported as modified.
      const creationKey = `${doc.id}@${doc.createTime.valueOf()}`;
      if (creationKeys.has(creationKey)) continue;
      creationKeys.add(creationKey);
      invocations.push(trigger.run({ data: doc, params: { [parameterName]: doc.id } }).catch(console.error));
    }
  });
  return async () => {
    unsubscribe();
    await getDatabase().recursiveDelete(collection);
  };
}

/**
 * The Firestore emulator keeps the listeners of closed pages and runs their queries on every write to their
 * project, so a shared project would get slower with each test.
 */
export async function startBackend(authPort: number) {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${authPort}`;
  const { app, projectId } = initializeIsolatedApp();
  const functions = loadFunctions();
  const invocations: Promise<unknown>[] = [];
  const httpServer = await startHttpFunction(createRouter(functions, invocations), PORTS.functions);
  const triggerStops = Object.values(functions)
    .filter(({ __endpoint }) => __endpoint.eventTrigger?.eventType === DOCUMENT_CREATED_EVENT)
    .map((trigger) => watchTrigger(trigger, invocations));

  async function stop() {
    httpServer.stop();
    await Promise.all(triggerStops.map((stopTrigger) => stopTrigger()));
    await Promise.allSettled(invocations);
    await deleteApp(app);
  }
  return { projectId, ports: { auth: authPort, functions: PORTS.functions }, stop };
}
