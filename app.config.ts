import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const BACKGROUND_COLOR = '#000000';
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.squall';
/** The default of 6 MB would hold only about a hundred results. */
const ANDROID_STORAGE_MB = 200;

/** The host of share links. The app itself refuses to start when the variable is missing. */
const baseUrl = process.env.EXPO_PUBLIC_BASE_URL;
const linkHosts = baseUrl ? [new URL(baseUrl).host] : [];

const config: ExpoConfig = {
  name: 'Squall',
  slug: 'squall',
  scheme: 'squall',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    // AsyncStorage holds the session and the holdings unencrypted.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/s/' }],
    })),
    // Files are read through the system picker, which needs no permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
  ],
};

export default withGradleProperties(config, (gradleConfig) => {
  const key = 'AsyncStorage_db_size_in_MB';
  gradleConfig.modResults.push({ type: 'property', key, value: String(ANDROID_STORAGE_MB) });
  return gradleConfig;
});
