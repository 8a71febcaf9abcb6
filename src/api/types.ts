import type { components } from './schema';

type Schemas = components['schemas'];

export type Language = Schemas['Language'];
export type ErrorCode = Schemas['ErrorCode'];
export type Polyline = Schemas['Polyline'];

export type Product = Schemas['Product'];
export type Line = Schemas['Line'];
export type StopLocation = Schemas['StopLocation'];
export type Stop = Schemas['Stop'];
export type NearbyStop = Schemas['NearbyStop'];
export type RailNetwork = Schemas['RailNetwork'];
export type Departure = Schemas['Departure'];
export type Board = Schemas['Board'];
export type Stopover = Schemas['Stopover'];
export type Leg = Schemas['Leg'];
export type Journey = Schemas['Journey'];
export type JourneyPage = Schemas['JourneyPage'];
export type RefreshedJourney = Schemas['RefreshedJourney'];
export type Trip = Schemas['Trip'];
export type Disruption = Schemas['Disruption'];
export type DisruptionList = Schemas['DisruptionList'];

export type Interval = Schemas['Interval'];
export type ContentType = Schemas['ContentType'];
export type ContentImage = Schemas['ContentImage'];
export type ContentItem = Schemas['ContentItem'];
export type ItineraryStop = Schemas['ItineraryStop'];
export type CuratedItinerary = Schemas['CuratedItinerary'];
export type FeedPage = Schemas['FeedPage'];

export type PlaceCategory = Schemas['PlaceCategory'];
export type NearbyPlace = Schemas['NearbyPlace'];
export type PlaceMatch = Schemas['PlaceMatch'];
