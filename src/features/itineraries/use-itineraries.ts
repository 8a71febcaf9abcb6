import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useLocalMutation, useLocalQuery } from '@/database/local-queries';
import { useStrings } from '@/i18n/i18n';
import type { ClockTime } from '@/lib/berlin-time';
import { showToast } from '@/ui/toast';

import { itineraryStrings } from './itineraries.i18n';
import {
  applyEdit,
  MAX_NAME_LENGTH,
  MAX_STOP_COUNT,
  type EditError,
  type EditResult,
  type ItineraryEdit,
  type UserItinerary,
} from './itinerary';
import { createItinerary, deleteItinerary, editItinerary, getItineraries } from './itinerary-store';
import { useCreateStop, type NewStop } from './use-create-stop';

const ITINERARIES_KEY = ['user-itineraries'];
const DEFAULT_START_TIME = '10:00';

/** The result is undefined if the change was refused; a toast has then said why. */
type ItineraryMutation<Input> = UseMutationResult<UserItinerary | undefined, Error, Input>;

/** Newest first; undefined while reading. */
export function useItineraries(): UserItinerary[] | undefined {
  return useLocalQuery(ITINERARIES_KEY, getItineraries).data;
}

/** Undefined while reading; null if it has been deleted. */
export function useItinerary(id: string): UserItinerary | null | undefined {
  const itineraries = useItineraries();
  return itineraries && (itineraries.find((itinerary) => itinerary.id === id) ?? null);
}

export function useDescribeEditError(): (error: EditError) => string {
  const t = useStrings(itineraryStrings);
  return (error) => t(error, { maxStopCount: MAX_STOP_COUNT, maxNameLength: MAX_NAME_LENGTH });
}

function useReportResult(): (result: EditResult) => UserItinerary | undefined {
  const describeError = useDescribeEditError();
  return ({ itinerary, error }) => {
    if (error) showToast(describeError(error));
    return itinerary;
  };
}

type ItineraryDraft = { name: string; stops: NewStop[]; sourceId?: string; startTime?: ClockTime };

export function useCreateItinerary(): ItineraryMutation<ItineraryDraft> {
  const createStop = useCreateStop();
  const reportResult = useReportResult();
  return useLocalMutation(ITINERARIES_KEY, async (database, draft: ItineraryDraft) => {
    const stops = await Promise.all(draft.stops.map(createStop));
    const startTime = draft.startTime ?? DEFAULT_START_TIME;
    return reportResult(await createItinerary(database, { ...draft, startTime, stops }));
  });
}

type StopAddition = { itineraryId: string; stop: NewStop };

export function useAddStop(): ItineraryMutation<StopAddition> {
  const createStop = useCreateStop();
  const reportResult = useReportResult();
  return useLocalMutation(ITINERARIES_KEY, async (database, addition: StopAddition) => {
    const edit = { kind: 'insertStop' as const, stop: await createStop(addition.stop) };
    return reportResult(await editItinerary(database, addition.itineraryId, edit));
  });
}

/** Shows an edit at once and stores it. After a failed write the stored record is shown again. */
export function useEditItinerary(id: string): (edit: ItineraryEdit, onStored?: () => void) => void {
  const queryClient = useQueryClient();
  const reportResult = useReportResult();
  const { mutate } = useLocalMutation(ITINERARIES_KEY, async (database, edit: ItineraryEdit) =>
    reportResult(await editItinerary(database, id, edit)),
  );
  return (edit, onStored) => {
    // A read that started before this edit would overwrite it in the cache.
    void queryClient.cancelQueries({ queryKey: ITINERARIES_KEY });
    queryClient.setQueryData<UserItinerary[]>(ITINERARIES_KEY, (itineraries) =>
      itineraries?.map((itinerary) =>
        itinerary.id === id ? (applyEdit(itinerary, edit).itinerary ?? itinerary) : itinerary,
      ),
    );
    mutate(edit, { onSuccess: (itinerary) => itinerary && onStored?.() });
  };
}

/** `onDeleted` runs before the lists are read again, so that a screen can close first. */
export function useDeleteItinerary(onDeleted: () => void): (id: string) => void {
  return useLocalMutation(ITINERARIES_KEY, async (database, id: string) => {
    await deleteItinerary(database, id);
    onDeleted();
  }).mutate;
}
