import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { configureApp } from '@/constants/config';
import { phoneServices } from '@/services/device/phone/phoneServices';

import { DemoRegionProvider } from './DemoRegionProvider';

configureApp({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

function DevPhoneApp() {
  return (
    <DemoRegionProvider>
      <App services={phoneServices} />
    </DemoRegionProvider>
  );
}

registerRootComponent(DevPhoneApp);
