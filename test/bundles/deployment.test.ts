import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { CALLABLES } from '@core/api/callables';
import { getGatewayName } from '@core/api/gateways';
import { runNode } from '@dev/stack/run-node';
import { createDeployment } from '@server/deployment';
import { createServer } from '@server/server';
import { sum } from 'd3-array';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

const BUNDLE_PATH = path.resolve('functions/lib/index.js');
const NEW_PROJECT_QUOTA = { cpuCount: 20, memoryMb: 40 * 1024 };
const DEFAULT_RESOURCES = { availableMemoryMb: 256, timeoutSeconds: 60, cpu: 1 };
const DOCUMENTED_NAMES = `
  aggregate load signIn redeemSignInTicket createWorkspace updateWorkspace createInvite redeemInvite
  createDataset appendRows getEditableRows createLoaderKey saveCalculatedField saveDashboard setDashboardState
  saveImagePart startUpload uploadPart inspectUpload commitUpload cancelUpload saveMetric saveField
  setDatasetKey saveLookup saveGroup setDatasetAccess
`.match(/\w+/g);

/** As deployed with a raised `MAX_DATASET_ROWS`, which takes the most memory. */
const dependencies = { queryMemory: '4GiB', mailerSecrets: ['SMTP_PASSWORD'] };
const deployment = createDeployment(dependencies);

function getResource({ __endpoint }, name) {
  return typeof __endpoint[name] === 'number' ? __endpoint[name] : DEFAULT_RESOURCES[name];
}

function listSecrets({ __endpoint: { secretEnvironmentVariables } }) {
  return Array.isArray(secretEnvironmentVariables) ? secretEnvironmentVariables : [];
}

const listBundleExports = () => Object.keys(createRequire(BUNDLE_PATH)(BUNDLE_PATH));

/** Runs the script with nothing on PATH but a stand-in for the Firebase CLI, which prints its arguments. */
function runDeployScript({ cliExitCode = 0 } = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'tallgrass-deploy-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(path.join(directory, 'firebase'), `#!/bin/sh\necho "$@"\nexit ${cliExitCode}`, {
    mode: 0o755,
  });
  const { status, stdout } = spawnSync(
    process.execPath,
    ['functions/deploy.mjs', '--project=demo-tallgrass'],
    {
      env: { PATH: directory, METADATA_SERVER_DETECTION: 'none' },
      encoding: 'utf8',
    },
  );
  const commands = stdout.trim().split('\n');
  const batches = commands.map((command) => command.match(/(?<=functions:)\w+/g)).filter(Boolean);
  return { status, commands, batches };
}

beforeAll(() => runNode(['functions/build.mjs']));

test('every documented name is a function of its own', () => {
  expect(listBundleExports()).toEqual(expect.arrayContaining(DOCUMENTED_NAMES));
});

describe('a gateway', () => {
  const server = createServer(dependencies);
  const routedNames = Object.keys(CALLABLES).filter(getGatewayName);
  const getGateway = (name) => deployment[getGatewayName(name)];

  test.each(['availableMemoryMb', 'timeoutSeconds'])('has the %s that its callables declare', (resource) => {
    const exceedingNames = routedNames.filter(
      (name) => getResource(server[name], resource) > getResource(getGateway(name), resource),
    );
    expect(exceedingNames).toEqual([]);
  });

  test('has the secrets that its callables declare', () => {
    for (const name of routedNames) {
      expect(listSecrets(getGateway(name)), name).toEqual(expect.arrayContaining(listSecrets(server[name])));
    }
  });
});

describe('the deploy script', () => {
  test('deploys the rules and indexes first, and every function once', () => {
    const { commands, batches } = runDeployScript();

    expect(commands[0]).toBe('deploy --only firestore --project=demo-tallgrass');
    expect(batches.flat()).toEqual(listBundleExports());
  });

  test("keeps each batch within a new project's quota", () => {
    const { batches } = runDeployScript();
    const getPeak = (resource) =>
      Math.max(...batches.map((names) => sum(names, (name) => getResource(deployment[name], resource))));

    expect(batches).not.toHaveLength(0);
    expect(getPeak('cpu')).toBeLessThan(NEW_PROJECT_QUOTA.cpuCount);
    expect(getPeak('availableMemoryMb')).toBeLessThan(NEW_PROJECT_QUOTA.memoryMb);
  });

  test('stops at the first failure', () => {
    const { status, commands } = runDeployScript({ cliExitCode: 2 });

    expect(status).toBe(2);
    expect(commands).toHaveLength(1);
  });
});
