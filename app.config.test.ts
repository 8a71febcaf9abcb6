import { execFileSync } from 'node:child_process';

import createAppConfig from './app.config';

const RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
};

describe('the introspected release configuration', () => {
  let config;
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        env: { ...process.env, ...RELEASE_ENVIRONMENT, APP_VARIANT: '', EXPO_OFFLINE: '1' },
      },
    );
    config = JSON.parse(output.toString());
    infoPlist = config._internal.modResults.ios.infoPlist;
    manifest = config._internal.modResults.android.manifest.manifest;
  }, 120_000);

  it('asks iOS for foreground location only', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('explains location in English and German', () => {
    expect(config.locales.en.ios.NSLocationWhenInUseUsageDescription).toMatch(/your location/);
    expect(config.locales.de.ios.NSLocationWhenInUseUsageDescription).toMatch(/deinen Standort/);
  });

  it('asks Android for no sensitive permission besides foreground location', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('turns Android backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(manifest.application[0].$['android:usesCleartextTraffic']).not.toBe('true');
  });

  it('hands each platform its Maps key', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-key');
    expect(JSON.stringify(manifest.application[0]['meta-data'])).toContain('android-key');
  });
});

describe('a release build', () => {
  const originalEnvironment = process.env;

  afterEach(() => {
    process.env = originalEnvironment;
  });

  it.each([
    ['EXPO_PUBLIC_API_URL', ''],
    ['EXPO_PUBLIC_API_URL', 'http://api.example.org'],
    ['GOOGLE_MAPS_IOS_KEY', ''],
    ['GOOGLE_MAPS_ANDROID_KEY', ''],
  ])('fails, naming %s, if that is "%s"', (name, value) => {
    process.env = { ...RELEASE_ENVIRONMENT, [name]: value };

    expect(createAppConfig).toThrow(name);
  });
});
