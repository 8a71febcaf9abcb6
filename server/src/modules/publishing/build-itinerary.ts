import { getDistanceMeters, type Point } from '../../lib/geo.ts';
import type { Language } from '../../lib/languages.ts';
import type { ItineraryVersion } from '../feed/feed-schemas.ts';
import type {
  ItemEntry,
  ItineraryEntry,
  StopFacts,
  Translation,
  Translations,
} from './content-types.ts';

type Stop = ItineraryVersion['stops'][number];

const MAX_WALKING_METERS = 1200;
const WALKING_METERS_PER_MINUTE = 80;
const TRANSIT_METERS_PER_MINUTE = 250;
/** Travel times are estimates, so a duration to the minute would overstate their precision. */
const DURATION_STEP_MINUTES = 15;

function getTravelMinutes(from: Point, to: Point): number {
  const meters = getDistanceMeters(from, to);
  return (
    meters / (meters < MAX_WALKING_METERS ? WALKING_METERS_PER_MINUTE : TRANSIT_METERS_PER_MINUTE)
  );
}

function getDurationMinutes(stops: Stop[]): number {
  const minutes = stops.reduce((sum, stop, index) => {
    const nextStop = stops[index + 1];
    return sum + stop.stayMinutes + (nextStop ? getTravelMinutes(stop, nextStop) : 0);
  }, 0);
  return Math.max(1, Math.round(minutes / DURATION_STEP_MINUTES)) * DURATION_STEP_MINUTES;
}

function getTitle(translations: Translations, language: Language): string {
  return (translations[language] ?? translations.en ?? translations.de)?.title ?? '';
}

function resolveStop(stop: StopFacts, language: Language, venues: Map<string, ItemEntry>): Stop {
  if (!('placeId' in stop)) return stop;

  const venue = venues.get(stop.placeId);
  const { lat, lng } = venue?.facts ?? {};
  if (!venue || !lat || !lng) throw new Error(`placeId "${stop.placeId}" is not a published venue`);
  return { ...stop, name: getTitle(venue.translations, language), lat, lng };
}

export function buildItinerary(
  { id, facts, translations }: ItineraryEntry,
  lang: Language,
  { teaser, body, stopNotes }: Translation,
  venues: Map<string, ItemEntry>,
): Omit<ItineraryVersion, 'images'> {
  const stops = facts.stops.map((stop, index) => ({
    ...resolveStop(stop, lang, venues),
    note: stopNotes?.[index],
  }));
  return {
    id,
    lang,
    title: { en: getTitle(translations, 'en'), de: getTitle(translations, 'de') },
    teaser,
    body,
    theme: facts.theme,
    durationMinutes: getDurationMinutes(stops),
    stops,
  };
}
