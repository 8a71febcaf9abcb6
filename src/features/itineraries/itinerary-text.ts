import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatClock } from '@/lib/berlin-time';
import { formatClockRange, formatDay, joinParts } from '@/lib/format';

import { itineraryStrings } from './itineraries.i18n';
import type { UserItinerary } from './itinerary';
import type { ItineraryTimeline } from './timeline';

/** "4 stops · 10:00 – 15:05". */
export function useSummarizeTimeline(): (timeline: ItineraryTimeline) => string {
  const t = useStrings(itineraryStrings);
  return ({ start, end, visits }) =>
    joinParts([
      t('stopCount', { count: visits.length }),
      visits.length > 0 && formatClockRange(start, end),
    ]);
}

export function useFormatItineraryShareText(): (
  itinerary: UserItinerary,
  timeline: ItineraryTimeline,
) => string {
  const language = useLanguage();
  const summarizeTimeline = useSummarizeTimeline();
  return ({ name, date }, timeline) => {
    const dateText = date && formatDay(date, 'longDate', language);
    const stopLines = timeline.visits.map(
      ({ stop, arrival }, index) => `${index + 1}. ${formatClock(arrival)} ${stop.name}`,
    );
    return [name, joinParts([dateText, summarizeTimeline(timeline)]), '', ...stopLines].join('\n');
  };
}

/** Names the timetable behind the transit legs; undefined if there is none. */
export function useTimetableCredit({ visits }: ItineraryTimeline): string | undefined {
  const t = useStrings(itineraryStrings);
  const transitLeg = visits.map((visit) => visit.next?.leg).find((leg) => leg?.kind === 'transit');
  return transitLeg && t('timetableCredit', { sourceName: transitLeg.sourceName });
}
