import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { createHttpServices } from '@/services/http/http-services';
import { nativeServices } from '@/services/native/native-services';

// app.config.ts refuses a release build without this address.
const apiUrl = process.env.EXPO_PUBLIC_API_URL as string;
const services = { ...nativeServices, ...createHttpServices(apiUrl, fetch) };

registerRootComponent(() => createElement(App, { services }));
