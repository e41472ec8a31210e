import { z } from 'zod';

import { getFunctionsUrl, getPorts, LOOPBACK_HOST, PROJECT_ID } from './addresses';

const MAX_PORT_OFFSET = 50_000;
/** Browsers and Node's `fetch` refuse to connect to it. An offset of 2,000 would give it to Firestore. */
const BLOCKED_PORT = 10_080;
const settingsSchema = z.object({
  TALLGRASS_PORT_OFFSET: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_PORT_OFFSET)
    .refine(
      (offset) => !Object.values(getPorts(offset)).includes(BLOCKED_PORT),
      `This offset selects port ${BLOCKED_PORT}, which browsers block`,
    )
    .default(0),
  /** Set by Playwright in each of its workers. */
  TEST_PARALLEL_INDEX: z.coerce.number().optional(),
});

function readPorts() {
  const { TALLGRASS_PORT_OFFSET: offset, TEST_PARALLEL_INDEX: workerIndex } = settingsSchema.parse(
    process.env,
  );
  const ports = getPorts(offset);
  // A browser test worker serves the functions itself, on a port above the Functions emulator's.
  return workerIndex === undefined ? ports : { ...ports, functions: ports.functions + 1 + workerIndex };
}

export const PORTS = readPorts();
export const AUTH_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}`;
export const FUNCTIONS_URL = getFunctionsUrl(LOOPBACK_HOST, PORTS.functions);
export const OUTBOX_URL = `${FUNCTIONS_URL}/outbox`;
export const WEB_URL = `http://localhost:${PORTS.web}`;

/** Points the Admin SDK of a test or benchmark process at the emulators. */
export const ADMIN_SDK_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
