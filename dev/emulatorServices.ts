import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createFirebaseApi, createFirebaseSession } from '@/lib/firebase';
import type { AppServices } from '@/lib/services';
import { DEV_PROJECT_ID } from './project';

export const DEV_FIREBASE_OPTIONS: FirebaseOptions = {
  projectId: DEV_PROJECT_ID,
  apiKey: 'demo-api-key',
};

export interface EmulatorAddresses {
  host: string;
  authPort: number;
  functionsPort: number;
}

/** Connects the release adapters of `auth`'s Firebase app to the emulators. */
export function createEmulatorServices(
  auth: Auth,
  { host, authPort, functionsPort }: EmulatorAddresses,
): Pick<AppServices, 'api' | 'session' | 'config'> {
  const functions = getFunctions(auth.app);
  connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, host, functionsPort);
  return {
    api: createFirebaseApi(functions),
    session: createFirebaseSession(auth),
    config: {
      publicBaseUrl: `http://${host}:${functionsPort}/${DEV_PROJECT_ID}/${functions.region}/web`,
      aiProviderName: 'the development model',
      appVersion: 'dev',
    },
  };
}
