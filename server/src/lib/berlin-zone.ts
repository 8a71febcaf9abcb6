import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';

import { TIME_ZONE } from '../city.ts';
import { HOUR_MS } from './durations.ts';

/** Each uncached offset is a slow Intl call. Berlin's offset changes only on a full UTC hour. */
class OffsetCachingZone extends IANAZone {
  private readonly offsetsByHour = new LRUCache<number, number>({
    max: 10_000,
    memoMethod: (hour) => super.offset(hour * HOUR_MS),
  });

  override offset(instant: number): number {
    return this.offsetsByHour.memo(Math.floor(instant / HOUR_MS));
  }
}

export const BERLIN_ZONE: IANAZone = new OffsetCachingZone(TIME_ZONE);
