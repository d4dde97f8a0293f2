import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { configureApp } from '@/constants/config';

import { browserServices } from '../../portal/services/browserServices';
import { DemoRegionProvider } from './DemoRegionProvider';
import { withSimulatedDrive } from './drive/simulatedLocation';
import { DevPanel } from './panel/DevPanel';
import { fakeBackgroundLocation } from './preview/fakeBackgroundLocation';
import { FakeLockScreen } from './preview/FakeLockScreen';
import { FakePhoneRows } from './preview/FakePhoneRows';
import { areDevToolsHidden } from './preview/fakePhoneStore';
import { createFakePush } from './preview/fakePush';

// End-to-end tests set the stored address, so that one export serves a server on any port.
configureApp({ apiUrl: localStorage.getItem('dev.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL });

// End-to-end tests shorten the interval, so that a drive takes seconds.
const fixIntervalMs = Number(localStorage.getItem('dev.fixIntervalMs')) || undefined;

const services = {
  ...browserServices,
  backgroundLocation: fakeBackgroundLocation,
  location: withSimulatedDrive(browserServices.location, fixIntervalMs),
  push: createFakePush(),
};

function PreviewApp() {
  return (
    <DemoRegionProvider>
      <App services={services}>
        {!areDevToolsHidden && <DevPanel extraRows={FakePhoneRows} />}
        <FakeLockScreen />
      </App>
    </DemoRegionProvider>
  );
}

registerRootComponent(PreviewApp);
