import type { Departure } from '@/api/types';
import { useStrings } from '@/i18n/i18n';
import { joinParts } from '@/lib/format';

import { lineStrings } from './lines.i18n';

type Heading = Partial<Pick<Departure, 'direction' | 'ringDirection'>>;

/** "Pankow", or on the Ringbahn "Ring, clockwise". */
export function useFormatDirection(): (vehicle: Heading) => string {
  const t = useStrings(lineStrings);
  return ({ direction, ringDirection }) =>
    joinParts([direction, ringDirection && t(ringDirection)], ', ');
}
