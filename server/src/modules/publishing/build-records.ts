import type { Point } from '../../lib/geo.ts';
import { LANGUAGES, type Language } from '../../lib/languages.ts';
import type { ContentImage, ItemVersion, RecordVersion } from '../feed/feed-schemas.ts';
import type { FeedRecord } from '../feed/feed-writer.ts';
import type { ImageUrls } from '../images/image-service.ts';
import { buildItinerary } from './build-itinerary.ts';
import type { ContentEntry, ItemEntry, ItemFacts, Translation } from './content-types.ts';
import { createScheduleBuilder } from './opening-schedule.ts';

type SharedFields = Omit<
  ItemVersion,
  'lang' | 'title' | 'teaser' | 'body' | 'images' | 'imageUrls'
>;

/** An item without coordinates is located at its first linked place. */
function resolvePosition(facts: ItemFacts, venues: Map<string, ItemEntry>): ItemFacts {
  const place = venues.get(facts.linkedPlaceIds?.[0] ?? '')?.facts;
  if (!place || facts.lat !== undefined) return facts;
  return { ...facts, lat: place.lat, lng: place.lng, district: facts.district ?? place.district };
}

function buildImages(
  { facts }: ContentEntry,
  language: Language,
  urlsByFileName: Map<string, ImageUrls>,
): ContentImage[] {
  return facts.images.map(({ file, credit, alt }) => {
    const urls = urlsByFileName.get(file);
    if (!urls) throw new Error(`Image "${file}" is not stored`);
    return { ...urls, credit, alt: alt?.[language] ?? alt?.en ?? alt?.de };
  });
}

function buildVersions(
  { translations }: ContentEntry,
  buildVersion: (language: Language, translation: Translation) => RecordVersion,
): Pick<FeedRecord, Language> {
  const versions: Pick<FeedRecord, Language> = {};
  for (const language of LANGUAGES) {
    const translation = translations[language];
    versions[language] = translation && buildVersion(language, translation);
  }
  return versions;
}

/** Adds what the app needs offline: positions, stations, opening intervals and image URLs. */
export function buildRecords(
  entries: ContentEntry[],
  findStations: (point: Point) => ItemVersion['nearestStations'],
  urlsByFileName = new Map<string, ImageUrls>(),
): FeedRecord[] {
  const venues = new Map(
    entries
      .filter((entry): entry is ItemEntry => entry.type === 'venue')
      .map((venue) => [venue.id, venue]),
  );
  const buildSchedule = createScheduleBuilder(new Date());

  function buildSharedFields({ id, type, facts: writtenFacts }: ItemEntry): SharedFields {
    const facts = resolvePosition(writtenFacts, venues);
    const { images, lat, lng, startsAt, endsAt, publishedAt, ...plainFacts } = facts;
    return {
      id,
      type,
      ...plainFacts,
      lat,
      lng,
      nearestStations: lat && lng ? findStations({ lat, lng }) : undefined,
      startsAt: startsAt?.toISOString(),
      endsAt: endsAt?.toISOString(),
      ...buildSchedule(facts),
      publishedAt: publishedAt.toISOString(),
    };
  }

  return entries.map((entry): FeedRecord => {
    if (entry.type === 'itinerary') {
      const versions = buildVersions(entry, (lang, translation) => ({
        ...buildItinerary(entry, lang, translation, venues),
        images: buildImages(entry, lang, urlsByFileName),
      }));
      return { id: entry.id, kind: 'itinerary', ...versions };
    }
    const sharedFields = buildSharedFields(entry);
    const versions = buildVersions(entry, (lang, { title, teaser, body, priceNote }) => {
      const images = buildImages(entry, lang, urlsByFileName);
      const imageUrls = images.map(({ url }) => url);
      const translatedFields = { lang, title, teaser, body, priceNote, images, imageUrls };
      // Object spread is several times slower here on Node 20.
      return Object.assign({}, sharedFields, translatedFields);
    });
    return { id: entry.id, kind: 'item', expiresAt: entry.expiresAt, ...versions };
  });
}
