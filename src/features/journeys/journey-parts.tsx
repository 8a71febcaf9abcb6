import type { ReactNode } from 'react';

import type { Journey } from '@/api/types';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { getBerlinDay, getDaysBetween, getMinutesBetween } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { formatClockRange, formatDay, joinParts } from '@/lib/format';
import { Text } from '@/ui/primitives';

import { journeyStrings } from './journeys.i18n';

const MAX_COUNTDOWN_MINUTES = 60;
const URGENT_MINUTES = 5;

/** "Leave in 3 min" for a journey within the hour, else its date if that is not today. */
export function useDepartureNote(
  journey: Journey,
): { text: string; isUrgent: boolean } | undefined {
  const t = useStrings(journeyStrings);
  const language = useLanguage();
  const now = useNow();
  const minutes = getMinutesBetween(now, journey.departure);
  const day = getBerlinDay(journey.departure);

  const isCancelled = journey.legs.some((leg) => leg.cancelled);
  if (!isCancelled && minutes >= 0 && minutes <= MAX_COUNTDOWN_MINUTES) {
    const text = minutes === 0 ? t('leaveNow') : t('leaveIn', { count: minutes });
    return { text, isUrgent: minutes <= URGENT_MINUTES };
  }
  if (day !== getBerlinDay(now))
    return { text: formatDay(day, 'shortDate', language), isUrgent: false };
  return minutes < 0 ? { text: t('departed'), isUrgent: false } : undefined;
}

/** "+1 day" if the journey arrives on a later day than it leaves. */
export function useLaterDayLabel({ departure, arrival }: Journey): string | undefined {
  const t = useStrings(journeyStrings);
  const count = getDaysBetween(getBerlinDay(departure), getBerlinDay(arrival));
  return count > 0 ? t('laterDay', { count }) : undefined;
}

type TimesProps = { journey: Journey; variant: 'heading' | 'headerTitle' };

export function JourneyTimes({ journey, variant }: TimesProps): ReactNode {
  const laterDayLabel = useLaterDayLabel(journey);
  return (
    <Text variant={variant} flexShrink={1}>
      {formatClockRange(journey.departure, journey.arrival)}
      {laterDayLabel ? (
        <Text variant="captionStrong" color="accent">{`  ${laterDayLabel}`}</Text>
      ) : null}
    </Text>
  );
}

type CaptionProps = {
  note: ReturnType<typeof useDepartureNote>;
  parts: (string | false | undefined)[];
  children?: ReactNode;
};

export function JourneyCaption({ note, parts, children }: CaptionProps): ReactNode {
  return (
    <Text variant="caption">
      {note?.isUrgent ? (
        <Text variant="captionStrong" color="success">
          {note.text}
        </Text>
      ) : (
        note?.text
      )}
      {note ? ' · ' : null}
      {joinParts(parts)}
      {children}
    </Text>
  );
}
