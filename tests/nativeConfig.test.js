import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import app from '../app.json';

const introspected = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  ),
);
const { ios, android } = introspected._internal.modResults;

describe('iOS', () => {
  const plist = ios.infoPlist;

  test('location is the only background mode', () => {
    expect(plist.UIBackgroundModes).toEqual(['location']);
  });

  test('the purpose strings say when location is used, and that motion is not', () => {
    const { NSLocalNetworkUsageDescription: devLauncher, ...purposes } = Object.fromEntries(
      Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription')),
    );
    const purpose = expect.stringMatching(/kilometres.*while a shift is running/);
    expect(purposes).toEqual({
      NSLocationWhenInUseUsageDescription: purpose,
      NSLocationAlwaysAndWhenInUseUsageDescription: purpose,
      // expo-location links CoreMotion, so Apple refuses an upload without this.
      NSMotionUsageDescription: expect.stringMatching(/does not use motion/),
    });
    // The dev launcher strips this from release builds, as long as it is its own wording.
    expect(devLauncher).toContain('Expo Dev Launcher');
  });

  test('the scene lifecycle is on', () => {
    const { UISceneConfigurations } = plist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  test('the database can be written while locked, and is not shown in Files', () => {
    expect(ios.entitlements).toEqual({});
    expect(plist.UIFileSharingEnabled).toBeUndefined();
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions = (treatment) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === treatment)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('it asks for exactly the permissions in use', () => {
    expect(permissions(undefined)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      // Without it, the first background fix crashes the app.
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('permissions that libraries would merge in are removed', () => {
    expect(permissions('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the foreground service has its own icon', () => {
    expect(application['meta-data'].map(({ $ }) => $['android:name'])).toContain(
      'expo.modules.location.foreground_service_icon',
    );
    const [, options] = app.expo.plugins.find(([name]) => name === 'expo-location');
    expect(existsSync(options.androidForegroundServiceIcon)).toBe(true);
  });

  test('cloud backup is off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });
});
