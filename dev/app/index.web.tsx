import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { configureApp } from '@/constants/config';

import { browserServices } from '../../portal/services/browserServices';
import { DemoRegionProvider } from './DemoRegionProvider';

// End-to-end tests set the stored address, so that one export serves a server on any port.
configureApp({ apiUrl: localStorage.getItem('dev.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL });

function PreviewApp() {
  return (
    <DemoRegionProvider>
      <App services={browserServices} />
    </DemoRegionProvider>
  );
}

registerRootComponent(PreviewApp);
