import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app';
import { nativeServices } from '@/services/native/native-services';

import { createDevRemoteServices } from '../remote-services';

// The server runs on the computer from which the phone has loaded this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const services = { ...nativeServices, ...createDevRemoteServices(hostname) };

registerRootComponent(() => createElement(App, { services }));
