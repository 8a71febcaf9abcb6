import { MINUTE_MS } from '../../../lib/durations.ts';
import type { Language } from '../../../lib/languages.ts';
import { cleanStopName } from '../../stops/stop-name.ts';
import type { Departure, StopEvent } from '../transport-schemas.ts';
import { MappingError } from './map-records.ts';
import { mapBoardRemarks } from './map-remarks.ts';
import { getLiveWallTime, mapStopEvent, MAX_EARLY_RUNNING_MS } from './map-stops.ts';
import { isLongDistance, mapVehicle } from './map-vehicle.ts';
import type { VbbDeparture } from './response-schemas.ts';
import { getInstantNotAfter, getInstantNotBefore, parseWallTime } from './wall-clock.ts';

/** A board starts at the current minute by VBB's clock, so it can list a time just passed. */
const BOARD_START_TOLERANCE_MS = 2 * MINUTE_MS;

const OCCUPANCY_BY_STATUS = new Map<string | undefined, Departure['occupancy']>([
  ['L', 'low'],
  ['M', 'medium'],
  ['H', 'high'],
]);

const PART_CANCELLED_REMARK: Record<Language, string> = {
  en: 'Some stops on this trip are cancelled.',
  de: 'Auf dieser Fahrt entfallen Halte.',
};

type BoardContext = { stopId: string; language: Language; now: number };

function mapBoardEvent(departure: VbbDeparture, now: number): StopEvent {
  const boardStart = now - BOARD_START_TOLERANCE_MS;
  const plannedWallTime = parseWallTime(departure.date, departure.time);
  const liveWallTime = getLiveWallTime(departure, plannedWallTime);
  if (liveWallTime === undefined) {
    return mapStopEvent(departure, getInstantNotBefore(plannedWallTime, boardStart));
  }
  const live = getInstantNotBefore(liveWallTime, boardStart);
  const planned = getInstantNotAfter(plannedWallTime, live + MAX_EARLY_RUNNING_MS);
  return mapStopEvent(departure, planned, live);
}

function mapOccupancy({ Occupancy }: VbbDeparture): Departure['occupancy'] {
  const secondClass = Occupancy.find(({ name }) => name !== 'FIRST');
  return OCCUPANCY_BY_STATUS.get(secondClass?.sRt) ?? OCCUPANCY_BY_STATUS.get(secondClass?.s);
}

/** Undefined for a long-distance train. */
export function mapDeparture(departure: VbbDeparture, board: BoardContext): Departure | undefined {
  const vbbProduct = departure.ProductAtStop ?? departure.Product[0];
  if (isLongDistance(vbbProduct)) return undefined;
  const vehicle = mapVehicle(vbbProduct, departure);
  if (!vehicle) throw new MappingError('ProductAtStop: expected a line name and a known cls');

  const stopId = departure.mainMastExtId ?? departure.stopExtId ?? board.stopId;
  const remarks = mapBoardRemarks(departure);
  if (departure.partCancelled && !departure.cancelled) {
    remarks.push(PART_CANCELLED_REMARK[board.language]);
  }
  // Object spread here takes a tenth of an uncached board's time on Node 20.
  return Object.assign(vehicle, mapBoardEvent(departure, board.now), {
    stopId,
    stopName: stopId === board.stopId ? undefined : departure.stop && cleanStopName(departure.stop),
    occupancy: mapOccupancy(departure),
    remarks,
  });
}
