import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { configureApp } from '@/constants/config';

import { browserServices } from '../../portal/services/browserServices';

// End-to-end tests set the stored address, so that one export serves a server on any port.
configureApp({ apiUrl: localStorage.getItem('dev.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL });

function PreviewApp() {
  return <App services={browserServices} />;
}

registerRootComponent(PreviewApp);
