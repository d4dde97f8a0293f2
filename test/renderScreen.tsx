import { NavigationContainer, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { Fragment, type ComponentType } from 'react';
import { Text } from 'react-native';

import { AppProviders } from '@/AppProviders';
import { MembershipGate } from '@/components/MembershipGate';
import { meKeys } from '@/hooks/useMe';
import type { Language } from '@/locales/i18n';
import type { ApiSchema } from '@/models/api';
import { navigationRef } from '@/navigation/navigationRef';
import type { AppParamList } from '@/navigation/types';
import type { DeviceServices } from '@/services/device/deviceServices';
import { restoreSession, startSession } from '@/services/local/sessionStore';
import { updateSettings } from '@/services/local/settingsStore';

import { installFakeApi, type FakeRoutes } from './fakeApi';
import { createFakeDeviceServices } from './fakeDeviceServices';

const SESSION_TOKEN = 'session-token';

interface RenderOptions {
  params?: object;
  /** The signed-in user. Without it the screen renders for a visitor. */
  me?: ApiSchema<'Me'>;
  routes?: FakeRoutes;
  services?: DeviceServices;
  language?: Language;
  /** Wraps the screen in `MembershipGate`, as the Unit, Incidents and Board stacks do. */
  isGated?: boolean;
  /** Routes that the screen navigates to. Each renders the text `<name> screen`. */
  destinations?: (keyof AppParamList)[];
}

const TestStack = createNativeStackNavigator();

function DestinationScreen() {
  return <Text>{useRoute().name} screen</Text>;
}

/** Renders one screen in the real providers, above a screen with the text `Previous screen`. */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  options: RenderOptions = {},
) {
  const { params, me, routes, language = 'en', isGated, destinations = [] } = options;
  const services = options.services ?? createFakeDeviceServices();
  const api = installFakeApi({ ...(me && { 'GET /me': me }), ...routes });
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity, staleTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });

  updateSettings({ language });
  await restoreSession(services.secureStorage);
  if (me) {
    await startSession(SESSION_TOKEN);
    queryClient.setQueryData(meKeys.all, me);
  }

  const Gate = isGated ? MembershipGate : Fragment;
  const view = await render(
    <AppProviders services={services} queryClient={queryClient}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
      >
        <TestStack.Navigator screenOptions={{ headerShown: false }}>
          <TestStack.Screen
            name="Subject"
            component={component as ComponentType}
            layout={({ children }) => <Gate>{children}</Gate>}
          />
          {['Previous', ...destinations].map((name) => (
            <TestStack.Screen key={name} name={name} component={DestinationScreen} />
          ))}
        </TestStack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );

  const getCurrentRoute = () => navigationRef.getCurrentRoute();
  return { api, services, queryClient, getCurrentRoute, unmount: view.unmount };
}
