import type { ComponentType } from 'react';

import { EssentialArticleScreen } from '@/screens/essentials/essential-article-screen';
import { EssentialsScreen } from '@/screens/essentials/essentials-screen';
import { ContentListScreen } from '@/screens/explore/content-list-screen';
import { ExploreScreen } from '@/screens/explore/explore-screen';
import { PlaceDetailScreen } from '@/screens/explore/place-detail-screen';
import { WeekendScreen } from '@/screens/explore/weekend-screen';
import { HistoryMapScreen } from '@/screens/history/history-map-screen';
import { HistoryScreen } from '@/screens/history/history-screen';
import { StoryScreen } from '@/screens/history/story-screen';
import { AddStopScreen } from '@/screens/itineraries/add-stop-screen';
import { ItinerariesScreen } from '@/screens/itineraries/itineraries-screen';
import { ItineraryDetailScreen } from '@/screens/itineraries/itinerary-detail-screen';
import { ItineraryEditorScreen } from '@/screens/itineraries/itinerary-editor-screen';
import { MyItinerariesScreen } from '@/screens/itineraries/my-itineraries-screen';
import { MapScreen } from '@/screens/map/map-screen';
import { MapSearchScreen } from '@/screens/map/map-search-screen';
import { AboutScreen } from '@/screens/more/about-screen';
import { MoreScreen } from '@/screens/more/more-screen';
import { SavedPlacesScreen } from '@/screens/more/saved-places-screen';
import { NearbyScreen } from '@/screens/nearby/nearby-screen';
import { NewsArticleScreen } from '@/screens/news/news-article-screen';
import { NewsScreen } from '@/screens/news/news-screen';
import { SearchScreen } from '@/screens/search/search-screen';
import { DisruptionsScreen } from '@/screens/transport/disruptions-screen';
import { EditFavouritesScreen } from '@/screens/transport/edit-favourites-screen';
import { EndpointSearchScreen } from '@/screens/transport/endpoint-search-screen';
import { JourneyDetailScreen } from '@/screens/transport/journey-detail-screen';
import { JourneyPlannerScreen } from '@/screens/transport/journey-planner-screen';
import { LineInfoScreen } from '@/screens/transport/line-info-screen';
import { RecentJourneysScreen } from '@/screens/transport/recent-journeys-screen';
import { ShortcutsScreen } from '@/screens/transport/shortcuts-screen';
import { StationBoardScreen } from '@/screens/transport/station-board-screen';
import { StationSearchScreen } from '@/screens/transport/station-search-screen';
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

export const STACK_SCREENS: Screens<keyof StackRoutes> = {
  // Transport
  Disruptions: DisruptionsScreen,
  EditFavourites: EditFavouritesScreen,
  EndpointSearch: EndpointSearchScreen,
  JourneyPlanner: JourneyPlannerScreen,
  LineInfo: LineInfoScreen,
  RecentJourneys: RecentJourneysScreen,
  Shortcuts: ShortcutsScreen,
  StationBoard: StationBoardScreen,
  StationSearch: StationSearchScreen,

  // News, history, essentials and search
  NewsArticle: NewsArticleScreen,
  History: HistoryScreen,
  HistoryMap: HistoryMapScreen,
  Essentials: EssentialsScreen,
  EssentialArticle: EssentialArticleScreen,
  Search: SearchScreen,

  // Explore and weekend
  ContentList: ContentListScreen,
  Weekend: WeekendScreen,

  // Nearby and map
  Nearby: NearbyScreen,
  MapSearch: MapSearchScreen,

  // Itineraries and More
  Itineraries: ItinerariesScreen,
  ItineraryDetail: ItineraryDetailScreen,
  MyItineraries: MyItinerariesScreen,
  ItineraryEditor: ItineraryEditorScreen,
  AddStop: AddStopScreen,
  SavedPlaces: SavedPlacesScreen,
  About: AboutScreen,
};

export const FULL_SCREENS: Screens<keyof FullScreenRoutes> = {
  JourneyDetail: JourneyDetailScreen,
  PlaceDetail: PlaceDetailScreen,
  Story: StoryScreen,
};
