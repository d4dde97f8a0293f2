import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootParamList } from './types';

/** For navigation that no screen starts, such as an incoming alarm. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
