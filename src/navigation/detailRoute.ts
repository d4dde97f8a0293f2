import { createContext, use } from 'react';

import type { AppParamList } from './types';

/** The route that is shown beside the current screen. Null where one screen fills the window. */
export const DetailRouteContext = createContext<{ name: string; params?: object } | null>(null);

/** Returns a test of whether that route has the given name and params, for a list to mark its row. */
export function useIsDetailRoute() {
  const route = use(DetailRouteContext);
  const routeParams: Record<string, unknown> = { ...route?.params };

  return <Name extends keyof AppParamList>(name: Name, params?: Partial<AppParamList[Name]>) =>
    route?.name === name &&
    Object.entries(params ?? {}).every(([key, value]) => routeParams[key] === value);
}
