import type { ComponentType } from 'react';

import { ExploreScreen } from '@/screens/explore/explore-screen';
import { MapScreen } from '@/screens/map/map-screen';
import { MoreScreen } from '@/screens/more/more-screen';
import { NewsScreen } from '@/screens/news/news-screen';
import { TransportScreen } from '@/screens/transport/transport-screen';

import type { AppRoutes, FullScreenRoutes, HomeRoutes, ScreenProps, StackRoutes } from './routes';

export type Screens<Name extends keyof AppRoutes> = { [N in Name]: ComponentType<ScreenProps<N>> };

export const HOME_SCREENS: Screens<keyof HomeRoutes> = {
  Explore: ExploreScreen,
  Transport: TransportScreen,
  News: NewsScreen,
  Map: MapScreen,
  More: MoreScreen,
};

export const STACK_SCREENS: Partial<Screens<keyof StackRoutes>> = {
  // Transport

  // News, history, essentials and search

  // Explore and weekend

  // Nearby and map

  // Itineraries and More
};

export const FULL_SCREENS: Partial<Screens<keyof FullScreenRoutes>> = {};
