import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { unavailableBilling } from '@/lib/billing';
import { initializeDeviceAuth } from '@/lib/deviceAuth';
import { createDeviceServices } from '@/lib/deviceServices';
import { createFirebaseApi, createFirebaseSession } from '@/lib/firebase';
import { readReleaseConfig } from '@/lib/releaseConfig';
import { createSentryCrashReporter } from '@/lib/sentry';
import type { AppServices } from '@/lib/services';
import { AppRoot } from './AppRoot';

const config = readReleaseConfig();
const firebaseApp = initializeApp(config.firebase);

const services: AppServices = {
  ...createDeviceServices(),
  session: createFirebaseSession(initializeDeviceAuth(firebaseApp)),
  api: createFirebaseApi(getFunctions(firebaseApp)),
  billing: unavailableBilling,
  crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  config: config.app,
};

registerRootComponent(() => <AppRoot services={services} />);
