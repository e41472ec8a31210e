import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '@dev/stack/run-node';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { dependencies } from '../../package.json';

describe('a prebuild', () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'tallgrass-prebuild-'));
  const readProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

  beforeAll(async () => {
    for (const name of ['app.config.ts', 'package.json'])
      copyFileSync(name, path.join(projectDirectory, name));
    for (const name of ['assets', 'node_modules'])
      symlinkSync(path.resolve(name), path.join(projectDirectory, name));
    await runExpo(['prebuild', '--no-install'], {
      cwd: projectDirectory,
      env: { BUILD_NUMBER: '42', CI: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  });
  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  test('adopts the scene life cycle on iOS', () => {
    expect(readProjectFile('ios/Tallgrass/Info.plist')).toContain('<string>EXExpoAppSceneDelegate</string>');
    expect(readProjectFile('ios/Tallgrass/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('takes both build numbers from BUILD_NUMBER', () => {
    expect(readProjectFile('ios/Tallgrass/Info.plist')).toMatch(/CFBundleVersion<\/key>\s*<string>42</);
    expect(readProjectFile('android/app/build.gradle')).toContain('versionCode 42');
  });

  test('registers the scheme of sign-in and dashboard links', () => {
    expect(readProjectFile('ios/Tallgrass/Info.plist')).toContain('<string>tallgrass</string>');
    expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:scheme="tallgrass"',
    );
  });
});

describe('the app config', () => {
  function loadConfig(environment) {
    for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
    vi.resetModules();
    return import('../../app.config').then((module) => module.default);
  }

  afterEach(() => vi.unstubAllEnvs());

  test.each([
    ['BUILD_NUMBER', '1.2'],
    ['PRIVACY_POLICY_URL', 'company.example/privacy'],
  ])('refuses %s=%s', async (name, value) => {
    await expect(loadConfig({ [name]: value })).rejects.toThrow(name);
  });

  test('passes on the page addresses that are filled in', async () => {
    const { extra } = await loadConfig({
      PRIVACY_POLICY_URL: 'https://company.example/privacy',
      ACCOUNT_DELETION_URL: '',
    });

    expect(extra.PRIVACY_POLICY_URL).toBe('https://company.example/privacy');
    expect(extra.ACCOUNT_DELETION_URL).toBeUndefined();
  });
});

// Expo recommends 4.5.1: https://github.com/software-mansion/react-native-reanimated/pull/9987
test('Reanimated is at least 4.5.3, which keeps finished animations after a pause', () => {
  const version = dependencies['react-native-reanimated'];

  expect(version.localeCompare('4.5.3', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});
