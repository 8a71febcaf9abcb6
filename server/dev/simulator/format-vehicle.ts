import polylineCodec from '@googlemaps/polyline-codec';

import { joinSegments } from '../../scripts/network/polyline.ts';
import type { Product } from '../../src/city.ts';
import type { Point } from '../../src/lib/geo.ts';
import { getLineColor } from '../../src/modules/stops/line-color.ts';
import { formatWallClock } from './clock.ts';
import { hashToFraction } from './hash.ts';
import type { Route, RouteStop } from './network.ts';
import { getHourlyKey, getRunStatus } from './realtime.ts';
import { getPlannedMinute, type Run } from './timetable.ts';

export const PRODUCT_CLASSES: Record<Product, { cls: number; catOut: string }> = {
  suburban: { cls: 1, catOut: 'S' },
  subway: { cls: 2, catOut: 'U' },
  tram: { cls: 4, catOut: 'Tram' },
  bus: { cls: 8, catOut: 'Bus' },
  ferry: { cls: 16, catOut: 'Fähre' },
  regional: { cls: 64, catOut: 'RE' },
};

const FIRST_PLATFORMS: Partial<Record<Product, number>> = { subway: 1, regional: 1, suburban: 3 };
const PLATFORM_CHANGE_SHARE = 0.05;

export function formatProduct({ name, product, operator }: Route): object {
  const { cls, catOut } = PRODUCT_CLASSES[product];
  const icon = { backgroundColor: { hex: getLineColor(name, product) } };
  return { name, line: name, displayNumber: name, cls: String(cls), catOut, operator, icon };
}

export function formatOccupancy(run: Run): object[] | undefined {
  const statuses = ['L', 'L', 'L', 'L', 'M', 'M', 'M', 'H', undefined, undefined];
  const status = statuses[Math.floor(hashToFraction('occupancy', getHourlyKey(run)) * 10)];
  return status ? ['FIRST', 'SECOND'].map((name) => ({ name, s: status })) : undefined;
}

export function getPlatformPosition({ approach, station }: RouteStop): Point {
  return approach.at(-1) ?? station;
}

/** Eastbound trains use the odd platform of a pair, westbound trains the even one. */
function getPlatforms(run: Run, stop: RouteStop): { track?: string; rtTrack?: string } {
  const { product, stops } = run.route;
  const firstPlatform = FIRST_PLATFORMS[product];
  if (!firstPlatform) return {};

  const previous = stops[stop.index - 1] ?? stop;
  const next = stops[stop.index + 1] ?? stop;
  const platform = firstPlatform + Number(next.station.lng < previous.station.lng);
  const isChanged =
    product !== 'subway' &&
    hashToFraction('platform', getHourlyKey(run), stop.index) < PLATFORM_CHANGE_SHARE;
  const hasLiveData = getRunStatus(run).delayMinutes !== undefined;
  return {
    track: String(platform),
    rtTrack: hasLiveData ? String(isChanged ? platform + 2 : platform) : undefined,
  };
}

type StopEvent = Partial<Record<'rtDate' | 'rtTime' | 'track' | 'rtTrack', string>> & {
  date: string;
  time: string;
  cancelled?: true;
};

export function formatStopEvent(run: Run, stop: RouteStop): StopEvent {
  const { delayMinutes, isCancelled } = getRunStatus(run);
  const minute = getPlannedMinute(run, stop);
  const live = delayMinutes === undefined ? undefined : formatWallClock(minute + delayMinutes);
  return {
    ...formatWallClock(minute),
    rtDate: live?.date,
    rtTime: live?.time,
    ...getPlatforms(run, stop),
    cancelled: isCancelled,
  };
}

/** Like VBB, identifies the platform in `extId` and the station in `mainMastExtId`. */
export function formatPlatform(
  stop: RouteStop,
): { name: string; extId: string } & Record<string, unknown> {
  const { stopId, vbbName } = stop.station;
  const { lat, lng } = getPlatformPosition(stop);
  return { name: vbbName, extId: `300${stopId.slice(3)}`, mainMastExtId: stopId, lat, lon: lng };
}

export function formatPassList(run: Run, stops: RouteStop[]): object {
  const formattedStops = stops.map((stop, index) => {
    const { date, time, rtDate, rtTime, track, rtTrack, cancelled } = formatStopEvent(run, stop);
    return {
      ...formatPlatform(stop),
      routeIdx: stop.index,
      cancelled,
      ...(index > 0 && {
        arrDate: date,
        arrTime: time,
        rtArrDate: rtDate,
        rtArrTime: rtTime,
        arrTrack: track,
        rtArrTrack: rtTrack,
      }),
      ...(index < stops.length - 1 && {
        depDate: date,
        depTime: time,
        rtDepDate: rtDate,
        rtDepTime: rtTime,
        depTrack: track,
        rtDepTrack: rtTrack,
      }),
    };
  });
  return { Stop: formattedStops };
}

export function formatPolyline(
  stops: RouteStop[],
  parameters: URLSearchParams,
): object | undefined {
  if (parameters.get('poly') !== '1') return undefined;
  const points = joinSegments(stops.slice(1).map((stop) => stop.approach));
  const coordinates =
    parameters.get('polyEnc') === 'GPA'
      ? { delta: true, crdEncYX: polylineCodec.encode(points.map(({ lat, lng }) => [lat, lng])) }
      : { delta: false, crd: points.flatMap(({ lat, lng }) => [lng, lat]) };
  return { polylineDesc: [{ dim: 2, ...coordinates }] };
}
