import type { ContentImage, ItineraryStop } from '@/api/types';
import type { CalendarDay, ClockTime } from '@/lib/berlin-time';
import { moveItem } from '@/lib/collections';
import type { Point } from '@/lib/geo';

export const MAX_STOP_COUNT = 20;
export const MAX_NAME_LENGTH = 60;

/** Each stop has its own id, so a place can appear twice. `image` outlives the feed's item. */
export type UserStop = ItineraryStop & { id: string; image?: ContentImage };

export type UserItinerary = {
  id: string;
  /** The curated itinerary that this one was copied from. */
  sourceId?: string;
  name: string;
  startTime: ClockTime;
  date?: CalendarDay;
  stops: UserStop[];
  createdAt: string;
  updatedAt: string;
};

/** Edits address a stop by id, so that they stay valid after another edit has moved it. */
export type ItineraryEdit =
  | { kind: 'rename'; name: string }
  | { kind: 'setStartTime'; startTime: ClockTime }
  | { kind: 'setDate'; date: CalendarDay | undefined }
  | { kind: 'insertStop'; stop: UserStop; index?: number }
  | { kind: 'removeStop'; stopId: string }
  | { kind: 'moveStop'; stopId: string; toIndex: number }
  | { kind: 'setStay'; stopId: string; stayMinutes: number };

export type NameError = 'nameRequired' | 'nameTooLong';
export type EditError = NameError | 'stopLimit' | 'itineraryDeleted';

export type EditResult =
  { itinerary: UserItinerary; error?: undefined } | { itinerary?: undefined; error: EditError };

export function validateName(name: string): NameError | undefined {
  const characterCount = [...name.trim()].length;
  if (characterCount === 0) return 'nameRequired';
  return characterCount > MAX_NAME_LENGTH ? 'nameTooLong' : undefined;
}

export function truncateName(name: string): string {
  return [...name].slice(0, MAX_NAME_LENGTH).join('');
}

export function hasStopAt(stops: UserStop[], point: Point): boolean {
  return stops.some(({ lat, lng }) => lat === point.lat && lng === point.lng);
}

/** The only function that adds a stop, and so the only one that enforces MAX_STOP_COUNT. */
function insertStop(itinerary: UserItinerary, stop: UserStop, index?: number): EditResult {
  if (itinerary.stops.length >= MAX_STOP_COUNT) return { error: 'stopLimit' };
  const stops = itinerary.stops.filter(({ id }) => id !== stop.id);
  stops.splice(index ?? stops.length, 0, stop);
  return { itinerary: { ...itinerary, stops } };
}

export function applyEdit(itinerary: UserItinerary, edit: ItineraryEdit): EditResult {
  const { stops } = itinerary;
  const applyChanges = (changes: Partial<UserItinerary>): EditResult => ({
    itinerary: { ...itinerary, ...changes },
  });

  switch (edit.kind) {
    case 'rename': {
      const error = validateName(edit.name);
      return error ? { error } : applyChanges({ name: edit.name.trim() });
    }
    case 'setStartTime':
      return applyChanges({ startTime: edit.startTime });
    case 'setDate':
      return applyChanges({ date: edit.date });
    case 'insertStop':
      return insertStop(itinerary, edit.stop, edit.index);
    case 'removeStop':
      return applyChanges({ stops: stops.filter(({ id }) => id !== edit.stopId) });
    case 'moveStop': {
      const fromIndex = stops.findIndex(({ id }) => id === edit.stopId);
      if (fromIndex === -1) return { itinerary };
      return applyChanges({ stops: moveItem(stops, fromIndex, edit.toIndex) });
    }
    case 'setStay':
      return applyChanges({
        stops: stops.map((stop) =>
          stop.id === edit.stopId ? { ...stop, stayMinutes: edit.stayMinutes } : stop,
        ),
      });
  }
}

/** Applies all edits, or returns the first error. */
export function applyEdits(itinerary: UserItinerary, edits: ItineraryEdit[]): EditResult {
  return edits.reduce<EditResult>(
    (result, edit) => (result.itinerary ? applyEdit(result.itinerary, edit) : result),
    { itinerary },
  );
}
