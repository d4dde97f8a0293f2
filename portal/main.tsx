import { config as fontAwesomeConfig } from '@fortawesome/fontawesome-svg-core';
import { lazy } from 'react';
import { createRoot } from 'react-dom/client';

import { configureApp } from '@/constants/config';

import { PortalProviders } from './PortalProviders';

const DISPLAY_PATH = '/app/display';

const Page = lazy(async () => ({
  default:
    location.pathname === DISPLAY_PATH
      ? (await import('./display/StationDisplay')).StationDisplay
      : (await import('./navigation/PortalNavigator')).PortalNavigator,
}));

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with the id "root".');

// The icons need no style sheet, and the Content-Security-Policy would block an inline one.
fontAwesomeConfig.autoAddCss = false;
configureApp({ apiUrl: location.origin });
createRoot(container).render(
  <PortalProviders>
    <Page />
  </PortalProviders>,
);
