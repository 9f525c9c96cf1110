import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';
import type { AppConfig } from './services';

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Environment variable ${name} must be set when the app is built`);
  return value;
}

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression, so the names must be literal. */
export function readReleaseConfig(): { firebase: FirebaseOptions; app: AppConfig } {
  return {
    firebase: {
      apiKey: requireVariable(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireVariable(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
    },
    app: {
      publicBaseUrl: requireVariable(
        'EXPO_PUBLIC_BASE_URL',
        process.env.EXPO_PUBLIC_BASE_URL,
      ).replace(/\/+$/, ''),
      aiProviderName: requireVariable(
        'EXPO_PUBLIC_AI_PROVIDER_NAME',
        process.env.EXPO_PUBLIC_AI_PROVIDER_NAME,
      ),
      appVersion: Constants.expoConfig?.version ?? '',
    },
  };
}
