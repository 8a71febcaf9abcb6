import type { Product } from '../../../city.ts';
import { ApiError } from '../../../lib/errors.ts';
import type { Point } from '../../../lib/geo.ts';
import { VbbRejection } from './client.ts';
import type { JourneyToken } from './journey-token.ts';
import { PAGE_SIZE } from './map-journey-page.ts';
import { getProductMask } from './map-vehicle.ts';
import type { TimeReference } from './timeline.ts';
import { formatWallTime } from './wall-clock.ts';

/** A stop id or a coordinate. */
export type JourneyEnd = string | Point;

export type JourneySearch = {
  from: JourneyEnd;
  to: JourneyEnd;
  /** Absent for "now". */
  time?: TimeReference;
  products: readonly Product[];
  stepFree: boolean;
  cursor?: JourneyToken;
};

export const POLYLINE_PARAMETERS = { poly: '1', polyEnc: 'GPA' };
export const JOURNEY_OUTPUT_PARAMETERS = {
  ...POLYLINE_PARAMETERS,
  passlist: '1',
  tariff: '1',
  trafficMessages: '1',
};

/** `originCoordName` and `destCoordName` are left out: they are reported to prevent results. */
function getEndParameters(prefix: 'origin' | 'dest', end: JourneyEnd): Record<string, string> {
  return typeof end === 'string'
    ? { [`${prefix}Id`]: end }
    : { [`${prefix}CoordLat`]: String(end.lat), [`${prefix}CoordLong`]: String(end.lng) };
}

export function getSearchParameters(search: JourneySearch): Record<string, string> {
  const { cursor } = search;
  const time = cursor && !cursor.context ? cursor.reference : search.time;
  return {
    ...getEndParameters('origin', search.from),
    ...getEndParameters('dest', search.to),
    ...(time && formatWallTime(time.instant)),
    ...(time?.type === 'arriveBy' && { searchForArrival: '1' }),
    ...(cursor?.context && { context: cursor.context }),
    ...(search.stepFree && { baim: '1', mobilityProfile: 'completeBarrierfree' }),
    products: String(getProductMask(search.products)),
    numF: String(PAGE_SIZE),
    ...JOURNEY_OUTPUT_PARAMETERS,
  };
}

function createEndError(parameterName: string, ends: JourneyEnd[]): ApiError {
  return ends.every((end) => typeof end === 'string')
    ? new ApiError('STOP_NOT_FOUND', `${parameterName}: VBB does not know this stop`)
    : new ApiError('NO_STOP_NEARBY', `${parameterName}: VBB has no stop near this location`);
}

export function translateSearchError(error: unknown, { from, to }: JourneySearch): unknown {
  if (!(error instanceof VbbRejection)) return error;
  switch (error.vbbCode) {
    case 'SVC_LOC_DEP':
      return createEndError('from', [from]);
    case 'SVC_LOC_ARR':
      return createEndError('to', [to]);
    case 'SVC_LOC':
      return createEndError('from or to', [from, to]);
    case 'SVC_LOC_EQUAL':
    case 'SVC_LOC_NEAR':
      return new ApiError('SAME_ORIGIN_AND_DESTINATION', 'from and to are too close together');
    case 'SVC_DATATIME_PERIOD':
      return new ApiError('DATE_OUTSIDE_TIMETABLE', 'departAt or arriveBy: outside the timetable');
    default:
      return error;
  }
}
