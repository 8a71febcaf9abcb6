import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatClock } from '@/lib/berlin-time';
import { formatClockRange, formatDay, joinParts } from '@/lib/format';

import { itineraryStrings } from './itineraries.i18n';
import type { UserItinerary } from './itinerary';
import type { Timeline } from './timeline';

/** "4 stops · 10:00 – 15:05". */
export function useSummarizeTimeline(): (timeline: Timeline) => string {
  const t = useStrings(itineraryStrings);
  return ({ start, end, visits }) =>
    joinParts([
      t('stopCount', { count: visits.length }),
      visits.length > 0 && formatClockRange(start, end),
    ]);
}

export function useFormatShareText(): (itinerary: UserItinerary, timeline: Timeline) => string {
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
