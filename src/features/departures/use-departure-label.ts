import type { Departure } from '@/api/types';
import { lineStrings } from '@/features/lines/lines.i18n';
import { useFormatDirection } from '@/features/lines/use-format-direction';
import { getDelay, useFormatDelay } from '@/features/live-data/delay';
import { liveDataStrings } from '@/features/live-data/live-data.i18n';
import { useStrings } from '@/i18n/i18n';
import { formatClock } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { joinParts } from '@/lib/format';

import { getCountdownMinutes } from './departure-rules';
import { departureStrings } from './departures.i18n';

/** The spoken summary: "U2 to Pankow, in 2 minutes, 17:44, 2 minutes late". */
export function useDepartureLabel(departure: Departure): string {
  const t = useStrings(departureStrings);
  const tLine = useStrings(lineStrings);
  const tLive = useStrings(liveDataStrings);
  const formatDelay = useFormatDelay();
  const direction = useFormatDirection()(departure);
  const countdown = getCountdownMinutes(departure, useNow());
  const delay = getDelay(departure.delaySeconds);

  const timeParts = departure.cancelled
    ? [formatClock(departure.plannedWhen), tLive('cancelled')]
    : [
        countdown === 0 ? t('now') : t('spokenCountdown', { count: countdown }),
        formatClock(departure.when ?? departure.plannedWhen),
        delay && formatDelay(delay, 'spoken'),
        !departure.when && tLive('scheduled'),
      ];
  const vehicle = tLine('towards', { line: departure.lineName, direction });
  return joinParts(
    [vehicle, departure.replacedProduct && tLine('replacementBus'), ...timeParts],
    ', ',
  );
}
