import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';

import type { ItineraryStop } from '@/api/types';
import { useDatabase } from '@/database/local-queries';
import { getContentDetail } from '@/features/content/content-store';
import { useLanguage } from '@/i18n/i18n';
import { useServices } from '@/services/services';

import type { UserStop } from './itinerary';

const DEFAULT_STAY_MINUTES = 45;

/** `placeId` is the id of a content item; a station, address or Nearby place has none. */
export type NewStop = Omit<ItineraryStop, 'stayMinutes'> & { stayMinutes?: number };

/** Gives a stop its id and its place's image, and downloads the image for offline use. */
export function useCreateStop(): (stop: NewStop) => Promise<UserStop> {
  const { feed } = useServices();
  const database = useDatabase();
  const language = useLanguage();
  return async ({ placeId, name, lat, lng, note, stayMinutes }) => {
    const item = placeId ? await getContentDetail(database, language, placeId) : null;
    const image = item?.images[0];
    if (image) {
      const urls = [image.thumbnailUrl, image.url].map((path) => feed.resolveImageUrl(path));
      void Image.prefetch(urls, 'disk');
    }
    return {
      id: randomUUID(),
      placeId,
      name,
      lat,
      lng,
      note,
      stayMinutes: stayMinutes ?? DEFAULT_STAY_MINUTES,
      image,
    };
  };
}
