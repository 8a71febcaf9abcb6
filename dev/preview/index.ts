import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '@/app';

import { createInitialState } from '../initial-state';
import { createDevRemoteServices } from '../remote-services';
import { browserServices } from './browser-services';

// BottomSheetTextInput calls this on blur; react-native-web has only its deprecated name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// ?screen=StationBoard&params={…} opens that screen; ?apiPort=8788 selects another local server.
const { screen, params, apiPort } = Object.fromEntries(new URLSearchParams(window.location.search));

const services = {
  ...browserServices,
  ...createDevRemoteServices(window.location.hostname, apiPort),
};
const initialState = screen ? createInitialState(screen, params && JSON.parse(params)) : undefined;

registerRootComponent(() => createElement(App, { services, initialState }));
