import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { EXPO_ENV } from './lib/expo';
import { fromRoot } from './lib/root';
import { runQuietly } from './lib/run';

const scratch = mkdtempSync(path.join(tmpdir(), 'allone-phone-'));
afterAll(() => rmSync(scratch, { recursive: true }));
symlinkSync(fromRoot('node_modules'), path.join(scratch, 'node_modules'), 'junction');

const MAPS_KEY = 'com.google.android.geo.API_KEY';

/** Generates the Android and iOS projects in a copy of the app, and reads their settings. */
async function prebuild(androidKey, iosKey) {
  const app = mkdtempSync(path.join(scratch, 'app-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(fromRoot('mobile', name), path.join(app, name), { recursive: true });
  }
  await runQuietly(
    process.execPath,
    [fromRoot('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: app,
      env: {
        ...EXPO_ENV,
        CI: '1',
        GOOGLE_MAPS_ANDROID_KEY: androidKey,
        GOOGLE_MAPS_IOS_KEY: iosKey,
      },
    },
  );

  const readPlist = (name) =>
    (plist.default ?? plist).parse(readFileSync(path.join(app, 'ios/AllOne', name), 'utf8'));
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(app, 'android/app/src/main/AndroidManifest.xml'),
  );
  const [application] = manifest.application;
  const byName = (elements, attribute) =>
    Object.fromEntries(elements.map(({ $ }) => [$['android:name'], $[attribute] ?? 'asked']));
  return {
    application: application.$,
    metadata: byName(application['meta-data'], 'android:value'),
    permissions: byName(manifest['uses-permission'], 'tools:node'),
    appDelegate: readFileSync(path.join(app, 'ios/AllOne/AppDelegate.swift'), 'utf8'),
    info: readPlist('Info.plist'),
    entitlements: readPlist('AllOne.entitlements'),
  };
}

describe('native settings', () => {
  let native;
  beforeAll(async () => {
    native = await prebuild('', '');
  }, 300_000);

  test('Android asks for the precise position, which the Wi-Fi name needs too', () => {
    expect(native.permissions['android.permission.ACCESS_FINE_LOCATION']).toBe('asked');
  });

  test('iOS explains the position and may read the Wi-Fi name', () => {
    expect(native.info.NSLocationWhenInUseUsageDescription).toMatch(/Wi-Fi/);
    expect(native.entitlements['com.apple.developer.networking.wifi-info']).toBe(true);
  });

  test('neither can listen, or follow a person in the background', () => {
    expect(native.permissions).toMatchObject({
      'android.permission.RECORD_AUDIO': 'remove',
      'android.permission.ACCESS_BACKGROUND_LOCATION': 'remove',
    });
    expect(Object.keys(native.info).filter((key) => /Microphone|LocationAlways/.test(key))).toEqual(
      [],
    );
    expect(native.info.UIBackgroundModes ?? []).not.toContain('location');
  });

  test('Android keeps caches and tokens out of backups and device transfers', () => {
    expect(native.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('iOS keeps books and unsent files out of iCloud', () => {
    expect(native.appDelegate).toMatch(/-> Bool \{[^}]*isExcludedFromBackup = true/);
  });

  test('iOS has the reasons that the App Store and the share sheet insist on', () => {
    expect(native.info.NSMotionUsageDescription).toMatch(/never/);
    expect(native.info.NSPhotoLibraryAddUsageDescription).toMatch(/saves/);
  });

  test("Android's reminders have an icon, and may come on time", () => {
    expect(native.metadata).toHaveProperty([
      'expo.modules.notifications.default_notification_icon',
    ]);
    expect(native.permissions['android.permission.SCHEDULE_EXACT_ALARM']).toBe('asked');
  });

  test('a release build uses no plain HTTP beyond the local network', () => {
    expect(native.application['android:usesCleartextTraffic']).not.toBe('true');
    expect(native.info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('no Maps key is built in unless one is set', () => {
    expect(native.metadata[MAPS_KEY]).toBeUndefined();
    expect(native.info.GMSApiKey).toBeUndefined();
  });

  test('each Maps key reaches its own platform', async () => {
    const { metadata, info } = await prebuild('android-key', 'ios-key');
    expect(metadata[MAPS_KEY]).toBe('android-key');
    expect(info.GMSApiKey).toBe('ios-key');
  });
});

test.each(['android', 'ios'])('the app bundles for %s', async (platform) => {
  const folder = path.join(scratch, platform);
  // Hermes's compiler has no build for Linux on Arm.
  const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
  await runQuietly(
    'expo',
    ['export', '--platform', platform, '--output-dir', folder, ...bytecode],
    {
      cwd: fromRoot('mobile'),
      env: { ...EXPO_ENV, NODE_ENV: 'production' },
    },
  );
  const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
  expect(statSync(path.join(folder, fileMetadata[platform].bundle)).size).toBeGreaterThan(1e6);
});
