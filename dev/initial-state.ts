import type { InitialState } from '@react-navigation/native';

import { FULL_SCREENS, HOME_SCREENS } from '@/navigation/screen-registry';

/** The navigation state that shows the route `name`, as if it had been opened from Explore. */
export function createInitialState(name: string, params?: object): InitialState {
  if (name in FULL_SCREENS) return { routes: [{ name: 'Tabs' }, { name, params }] };

  const tab =
    name in HOME_SCREENS
      ? { name: `${name}Tab` }
      : { name: 'ExploreTab', state: { routes: [{ name: 'Explore' }, { name, params }] } };
  return { routes: [{ name: 'Tabs', state: { routes: [tab] } }] };
}
