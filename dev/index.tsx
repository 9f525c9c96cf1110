import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { AppRoot } from '@/AppRoot';
import { createDevServices } from './createDevServices';
import { signInFromUrl } from './signInFromUrl';

const services = createDevServices();
const signInPromise = signInFromUrl(services.session);

function DevApp(): ReactElement {
  use(signInPromise);
  return <AppRoot services={services} />;
}

registerRootComponent(DevApp);
