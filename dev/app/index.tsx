import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { configureApp } from '@/constants/config';
import { defineBackgroundTasks } from '@/services/device/phone/backgroundTasks';
import { phoneServices } from '@/services/device/phone/phoneServices';

import { DemoRegionProvider } from './DemoRegionProvider';
import { withSimulatedDrive } from './drive/simulatedLocation';
import { createLocalPush } from './localPush';
import { DevPanel } from './panel/DevPanel';

configureApp({ apiUrl: process.env.EXPO_PUBLIC_API_URL });
defineBackgroundTasks();

const services = {
  ...phoneServices,
  location: withSimulatedDrive(phoneServices.location),
  push: createLocalPush(),
};

function DevPhoneApp() {
  return (
    <DemoRegionProvider>
      <App services={services}>
        <DevPanel />
      </App>
    </DemoRegionProvider>
  );
}

registerRootComponent(DevPhoneApp);
