import type { District } from '../../city.ts';
import type { Point } from '../../lib/geo.ts';
import type { Language } from '../../lib/languages.ts';
import type { ContentItem } from '../feed/feed-schemas.ts';

/** `file` is relative to the content directory. */
export type ContentProblem = { file: string; field?: string; message: string };

export type ImageReference = {
  file: string;
  credit?: string;
  alt?: Partial<Record<Language, string>>;
};

export type Translation = {
  title: string;
  teaser: string;
  body: string;
  priceNote?: string;
  stopNotes?: (string | undefined)[];
};

export type Translations = Partial<Record<Language, Translation>>;

export type ItemFacts = Pick<
  ContentItem,
  | 'category'
  | 'subcategory'
  | 'tags'
  | 'lat'
  | 'lng'
  | 'address'
  | 'openingHours'
  | 'sourceName'
  | 'sourceUrl'
  | 'sources'
  | 'era'
  | 'year'
  | 'endYear'
  | 'linkedPlaceIds'
> & {
  district?: District;
  images: ImageReference[];
  publishedAt: Date;
  startsAt?: Date;
  endsAt?: Date;
};

export type StopFacts = { stayMinutes: number } & (
  { placeId: string } | ({ name: string } & Point)
);

export type ItineraryFacts = {
  theme: string;
  stops: StopFacts[];
  images: ImageReference[];
  publishedAt?: Date;
};

/** The part of item.yaml that is checked against other files. */
export type References = {
  images: ImageReference[];
  linkedPlaceIds?: string[];
  stops?: (StopFacts | { placeId?: string })[];
  publishedAt?: Date;
};

export type ItemEntry = {
  id: string;
  type: ContentItem['type'];
  facts: ItemFacts;
  translations: Translations;
  /** Set on imported items only: editors remove their items themselves. */
  expiresAt?: Date;
};

export type ItineraryEntry = {
  id: string;
  type: 'itinerary';
  facts: ItineraryFacts;
  translations: Translations;
};

/** An item or itinerary as its author wrote it, before publishing adds the derived fields. */
export type ContentEntry = ItemEntry | ItineraryEntry;

export type Content = { entries: ContentEntry[]; imagesDirectory: string };
