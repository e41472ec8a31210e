import { spawn } from 'node:child_process';
import { EventEmitter } from 'node:events';

import { LOOPBACK_HOST } from '@dev/stack/addresses';
import { serveApp } from '@dev/stack/serve-app';
import { expect, test, vi } from 'vitest';

vi.mock('node:child_process', () => ({ spawn: vi.fn() }));

function getExpoEnvironment({ lanHost, offlineSetting }) {
  vi.stubEnv('EXPO_OFFLINE', offlineSetting);
  spawn.mockReturnValue(new EventEmitter());
  void serveApp(lanHost);
  return spawn.mock.lastCall[2].env;
}

test('Expo runs offline without --lan', () => {
  expect(getExpoEnvironment({}).EXPO_OFFLINE).toBe('1');
});

test('with --lan Expo may look up its account, and sends no telemetry', () => {
  const { EXPO_OFFLINE, EXPO_NO_TELEMETRY } = getExpoEnvironment({ lanHost: LOOPBACK_HOST });

  expect({ EXPO_OFFLINE, EXPO_NO_TELEMETRY }).toEqual({ EXPO_OFFLINE: '0', EXPO_NO_TELEMETRY: '1' });
});

test('--lan respects EXPO_OFFLINE=1', () => {
  expect(getExpoEnvironment({ lanHost: LOOPBACK_HOST, offlineSetting: '1' }).EXPO_OFFLINE).toBe('1');
});

test('dynamic imports, such as the PDF and Excel writers, are part of the main bundle', () => {
  expect(getExpoEnvironment({}).EXPO_NO_METRO_LAZY).toBe('1');
});
