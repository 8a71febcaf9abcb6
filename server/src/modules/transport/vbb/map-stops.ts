import { MINUTE_MS } from '../../../lib/durations.ts';
import { cleanStopName } from '../../stops/stop-name.ts';
import type { StopLocation } from '../../stops/stops-schemas.ts';
import type { StopEvent, Stopover } from '../transport-schemas.ts';
import { MappingError } from './map-records.ts';
import type { VbbCancellation, VbbEvent, VbbLocation, VbbStop } from './response-schemas.ts';
import {
  formatInstant,
  getInstantNotBefore,
  getWallTime,
  parseWallTime,
  parseWallTimeNear,
} from './wall-clock.ts';

/** Tells an early departure from a late one in the hour that is repeated in autumn. */
export const MAX_EARLY_RUNNING_MS = 5 * MINUTE_MS;

/** `extId` identifies a platform; its station is the "main mast". */
export function getStationId({ mainMastExtId, extId }: VbbLocation): string | undefined {
  return mainMastExtId ?? extId;
}

export function mapStopLocation(location: VbbLocation): StopLocation | undefined {
  const { name, lat, lon } = location;
  const stopId = getStationId(location);
  if (!stopId || !name || lat === undefined || lon === undefined) return undefined;
  return { stopId, name: cleanStopName(name), lat, lng: lon };
}

/** `cancelled` is also set where only the other event is, as at the end of a shortened trip. */
export function isCancelled(stop: VbbCancellation, event: 'arrival' | 'departure'): boolean {
  const { cancelled = false, cancelledArrival = false, cancelledDeparture = false } = stop;
  if (!cancelledArrival && !cancelledDeparture) return cancelled;
  return event === 'arrival' ? cancelledArrival : cancelledDeparture;
}

/** The departure; the arrival where the vehicle terminates; undefined where it passes through. */
function selectStopEvent(stop: VbbStop): VbbEvent | undefined {
  const arrival = stop.arrTime && {
    date: stop.arrDate,
    time: stop.arrTime,
    rtDate: stop.rtArrDate,
    rtTime: stop.rtArrTime,
    track: stop.arrTrack,
    rtTrack: stop.rtArrTrack,
    cancelled: isCancelled(stop, 'arrival'),
  };
  const departure = stop.depTime && {
    date: stop.depDate,
    time: stop.depTime,
    rtDate: stop.rtDepDate,
    rtTime: stop.rtDepTime,
    track: stop.depTrack,
    rtTrack: stop.rtDepTrack,
    cancelled: isCancelled(stop, 'departure'),
  };
  if (!departure) return arrival || undefined;
  return departure.cancelled && arrival && !arrival.cancelled ? arrival : departure;
}

/** A vehicle's halt at a stop. */
export type Call = VbbEvent & { location: StopLocation };

export function listCalls(stops: VbbStop[], isTripCancelled = false): Call[] {
  return stops.flatMap((stop) => {
    const event = selectStopEvent(stop);
    const location = mapStopLocation(stop);
    if (!event || !location) return [];
    return { ...event, cancelled: isTripCancelled || event.cancelled, location };
  });
}

/** An event without a date continues from the previous one, and the first from `fallbackDate`. */
export function getPlannedWallTimes(events: VbbEvent[], fallbackDate?: string): number[] {
  const firstDate = events[0]?.date ?? fallbackDate;
  if (!firstDate) throw new MappingError('date: expected on the first stop');

  let wallTime = parseWallTime(firstDate, '12:00');
  return events.map(({ date, time }) => (wallTime = parseWallTimeNear(date, time, wallTime)));
}

/** Undefined without a live time. A cancelled vehicle has none, whatever VBB last predicted. */
export function getLiveWallTime(event: VbbEvent, plannedWallTime: number): number | undefined {
  if (!event.rtTime || event.cancelled) return undefined;
  return parseWallTimeNear(event.rtDate, event.rtTime, plannedWallTime);
}

export function mapStopEvent(event: VbbEvent, planned: number, live?: number): StopEvent {
  const plannedPlatform = event.track ?? event.platform?.text;
  const platform = event.rtTrack ?? event.rtPlatform?.text ?? plannedPlatform;
  return {
    plannedWhen: formatInstant(planned),
    when: live === undefined ? undefined : formatInstant(live),
    delaySeconds: live === undefined ? undefined : Math.round((live - planned) / 1000),
    platform,
    plannedPlatform: platform === plannedPlatform ? undefined : plannedPlatform,
    cancelled: event.cancelled ?? false,
  };
}

/** For an event whose planned instant is known from its timeline. */
export function mapTimelineEvent(event: VbbEvent, planned: number): StopEvent {
  const liveWallTime = getLiveWallTime(event, getWallTime(planned));
  const live = liveWallTime && getInstantNotBefore(liveWallTime, planned - MAX_EARLY_RUNNING_MS);
  return mapStopEvent(event, planned, live);
}

export function mapStopovers(calls: Call[], plannedInstants: number[]): Stopover[] {
  return calls.map((call, index) => ({
    ...call.location,
    ...mapTimelineEvent(call, plannedInstants[index] ?? NaN),
  }));
}
