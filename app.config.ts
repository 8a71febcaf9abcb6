import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';

const BRAND_COLOR = '#2747D9';

const LOCATION_EXPLANATION = {
  en: 'Spreeline uses your location to show stops and places near you, only while the app is open.',
  de: 'Spreeline nutzt deinen Standort, um dir Haltestellen und Orte in der Nähe zu zeigen – nur, solange die App geöffnet ist.',
};

function assertReleaseEnvironment(environment: NodeJS.ProcessEnv): void {
  const problems = ['GOOGLE_MAPS_IOS_KEY', 'GOOGLE_MAPS_ANDROID_KEY']
    .filter((name) => !environment[name])
    .map((name) => `${name} must be set`);
  if (!environment.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    problems.push('EXPO_PUBLIC_API_URL must be an https:// address');
  }
  if (problems.length > 0) {
    throw new Error(
      `Release build: ${problems.join('; ')}. For a development build, set APP_VARIANT=development.`,
    );
  }
}

/** expo-dev-client declares local network access to find Metro, which a release never does. */
function withoutLocalNetwork(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.NSLocalNetworkUsageDescription;
    delete mod.modResults.NSBonjourServices;
    return mod;
  });
}

export default function createAppConfig(): ExpoConfig {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  if (!isDevelopment) assertReleaseEnvironment(process.env);
  const identifier = `${process.env.APP_IDENTIFIER || 'app.spreeline'}${isDevelopment ? '.dev' : ''}`;

  const config: ExpoConfig = {
    name: isDevelopment ? 'Spreeline Dev' : 'Spreeline',
    slug: 'spreeline',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_EXPLANATION.en } },
      de: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_EXPLANATION.de } },
    },
    ios: {
      bundleIdentifier: identifier,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: isDevelopment,
        },
      },
    },
    android: {
      package: identifier,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/logo.png',
        monochromeImage: './assets/logo.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.ACCESS_BACKGROUND_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      ['expo-localization', { supportedLocales: ['en', 'de'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_EXPLANATION.en,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        { image: './assets/logo.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
      ],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        },
      ],
    ],
    experiments: { reactCompiler: true },
  };
  return isDevelopment ? config : withoutLocalNetwork(config);
}
