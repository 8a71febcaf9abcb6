import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '@/app';

import { createInitialState } from '../initial-state';
import { createDevRemoteServices } from '../remote-services';
import { browserServices } from './browser-services';
import { applyFontScale } from './font-scale';

// BottomSheetTextInput calls this on blur; react-native-web has only its deprecated name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// Unlike a phone, a browser scrolls a clipped view to a field that is focused while it slides in.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (!(target instanceof Element) || target.scrollTop === 0) return;
    if (getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
  },
  { capture: true },
);

// ?screen=StationBoard&params={…} opens that screen; ?apiPort=8788 selects another local server.
// ?fontScale=2 shows text at 200%.
const { screen, params, apiPort, fontScale } = Object.fromEntries(
  new URLSearchParams(window.location.search),
);

if (Number(fontScale) > 1) applyFontScale(Number(fontScale));

const services = {
  ...browserServices,
  ...createDevRemoteServices(window.location.hostname, apiPort),
};
const initialState = screen ? createInitialState(screen, params && JSON.parse(params)) : undefined;

registerRootComponent(() => createElement(App, { services, initialState }));
