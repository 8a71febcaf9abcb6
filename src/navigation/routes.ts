import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StopLocation } from '@/api/types';
import type { ContentSection } from '@/features/content/content-sections';
import type { DateFilter } from '@/features/events/date-filter';
import type { JourneyPlan, PlannerEndpoint } from '@/features/journeys/endpoint';
import type { ShortcutKind } from '@/features/journeys/shortcuts';
import type { Boarding, LineIdentity } from '@/features/lines/line';
import type { MapItem } from '@/features/map/map-items';

export type TabRoutes = {
  ExploreTab: undefined;
  TransportTab: undefined;
  NewsTab: undefined;
  MapTab: undefined;
  MoreTab: undefined;
};

export type HomeRoutes = {
  Explore: undefined;
  Transport: undefined;
  News: undefined;
  Map: { searchResult: MapItem } | undefined;
  More: undefined;
};

/** Open inside the current tab, with the tab bar, or above a full-screen route. */
export type StackRoutes = {
  StationSearch: undefined;
  StationBoard: { station: StopLocation };
  LineInfo: { line: LineIdentity; boarding?: Boarding };
  Disruptions: undefined;
  EditFavourites: undefined;
  Shortcuts: undefined;
  JourneyPlanner: { from?: PlannerEndpoint; to?: PlannerEndpoint; departAt?: number } | undefined;
  EndpointSearch: { purpose: 'from' | 'to' | ShortcutKind };
  RecentJourneys: undefined;

  NewsArticle: { id: string };
  History: undefined;
  HistoryMap: { storyId?: string } | undefined;
  Essentials: undefined;
  EssentialArticle: { id: string };
  Search: undefined;

  ContentList: { section: ContentSection };
  Weekend: { dateFilter?: DateFilter; tags?: string[] } | undefined;

  Nearby: undefined;
  MapSearch: undefined;

  Itineraries: undefined;
  ItineraryDetail: { id: string };
  MyItineraries: undefined;
  ItineraryEditor: { id: string };
  AddStop: { itineraryId: string };
  SavedPlaces: undefined;
  About: undefined;
};

/** Cover the tab bar, and draw their own header above a map or an image. */
export type FullScreenRoutes = {
  /** `receivedAt` is absent for a saved plan. */
  JourneyDetail: { plan: JourneyPlan; receivedAt?: number };
  /** A venue, event or weekend pick. */
  PlaceDetail: { id: string };
  Story: { id: string };
};

export type AppRoutes = HomeRoutes &
  StackRoutes &
  FullScreenRoutes & {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  };

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
