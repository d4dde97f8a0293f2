import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { configureApp } from '@/constants/config';
import { defineBackgroundTasks } from '@/services/device/phone/backgroundTasks';
import { phoneServices } from '@/services/device/phone/phoneServices';

configureApp({ apiUrl: process.env.EXPO_PUBLIC_API_URL });
defineBackgroundTasks();

registerRootComponent(() => createElement(App, { services: phoneServices }));
