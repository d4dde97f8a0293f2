import { useState, type PropsWithChildren } from 'react';

import { AppProviders } from '@/AppProviders';
import { SheetFrameContext } from '@/components/ui/overlay/SheetFrame';
import { useAppStartup } from '@/hooks/useAppStartup';
import { PhoneFeaturesContext } from '@/hooks/usePhoneFeatures';
import { createQueryClient } from '@/services/queryClient';

import packageJson from '../package.json';
import { DialogSheet } from './components/DialogSheet';
import { browserServices } from './services/browserServices';

const services = { ...browserServices, appVersion: packageJson.version };

export function PortalProviders({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  if (!useAppStartup(services)) return null;

  return (
    <PhoneFeaturesContext value={false}>
      <SheetFrameContext value={DialogSheet}>
        <AppProviders services={services} queryClient={queryClient}>
          {children}
        </AppProviders>
      </SheetFrameContext>
    </PhoneFeaturesContext>
  );
}
