import type { Journey, JourneyPage } from '../transport-schemas.ts';
import type { VbbBody } from './client.ts';
import { encodeToken, type JourneyToken } from './journey-token.ts';
import { mapJourney } from './map-journey.ts';
import { mapRecords, type ReportProblem } from './map-records.ts';
import { journeySchema, pagingSchema } from './response-schemas.ts';
import type { TimeReference } from './timeline.ts';

export const PAGE_SIZE = 5;

export type JourneyResults = Pick<JourneyPage, 'journeys' | 'earlierCursor' | 'laterCursor'>;
type SearchContext = Omit<JourneyToken, 'context'>;

function getReference(type: TimeReference['type'], journey: Journey): TimeReference {
  return { type, instant: Date.parse(type === 'departAt' ? journey.departure : journey.arrival) };
}

/** Nearest to the searched time first: for `arriveBy` that is the reverse of VBB's order. */
export function mapJourneys(
  { Trip }: VbbBody,
  search: SearchContext,
  reportProblem: ReportProblem,
): Journey[] {
  let { reference } = search;
  const records = reference.type === 'arriveBy' && Array.isArray(Trip) ? Trip.toReversed() : Trip;
  return mapRecords(
    'Trip',
    records,
    (record) => {
      const journey = mapJourney(journeySchema.parse(record), { ...search, reference });
      // A page can span the repeated hour, so each journey is the reference of the next.
      if (journey) reference = getReference(reference.type, journey);
      return journey;
    },
    reportProblem,
  );
}

export function mapJourneyPage(
  body: VbbBody,
  search: SearchContext,
  reportProblem: ReportProblem,
): JourneyResults {
  const searchType = search.reference.type;
  const allJourneys = mapJourneys(body, search, reportProblem);
  const firstOmittedJourney = allJourneys[PAGE_SIZE];
  const journeys = allJourneys.slice(0, PAGE_SIZE);
  if (searchType === 'arriveBy') journeys.reverse();

  function createCursor(
    type: TimeReference['type'],
    context: string | undefined,
    edgeJourney: Journey | undefined,
  ): string | undefined {
    // VBB can send more journeys than a page holds, and its context would skip the surplus.
    if (type === searchType && firstOmittedJourney) {
      const reference = getReference(type, firstOmittedJourney);
      return encodeToken({ ...search, reference, context: '' });
    }
    const reference = edgeJourney ? getReference(type, edgeJourney) : { ...search.reference, type };
    return context && encodeToken({ ...search, reference, context });
  }

  const { scrB, scrF } = pagingSchema.parse(body);
  return {
    journeys,
    earlierCursor: createCursor('arriveBy', scrB, journeys[0]),
    laterCursor: createCursor('departAt', scrF, journeys.at(-1)),
  };
}
