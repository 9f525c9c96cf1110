import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { AppRoot } from '@/AppRoot';
import { DevControls } from './controls/DevControls';
import { restoreModes } from './controls/modeStore';
import { createDevServices } from './createDevServices';
import { signInFromUrl } from './signInFromUrl';
import './preview.css';

const services = createDevServices();
const setupPromise = Promise.all([restoreModes(), signInFromUrl(services.session)]);

function DevApp(): ReactElement {
  use(setupPromise);
  return (
    <AppRoot services={services}>
      <DevControls />
    </AppRoot>
  );
}

registerRootComponent(DevApp);
