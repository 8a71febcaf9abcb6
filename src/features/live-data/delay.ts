import { useStrings } from '@/i18n/i18n';
import type { ThemeColor } from '@/ui/theme';

import { liveDataStrings } from './live-data.i18n';

const WARNING_MINUTES = 1;
const DANGER_MINUTES = 5;

export type Delay = {
  /** Negative if early. Never 0. */
  minutes: number;
  color: ThemeColor;
};

/** Undefined if the vehicle is on time or has no live time. */
export function getDelay(delaySeconds: number | undefined): Delay | undefined {
  const minutes = Math.round((delaySeconds ?? 0) / 60);
  if (minutes === 0) return undefined;
  if (minutes >= DANGER_MINUTES) return { minutes, color: 'danger' };
  return { minutes, color: minutes >= WARNING_MINUTES ? 'warning' : 'text' };
}

/** "+2 min", "1 min early", or in the spoken style "2 minutes late". */
export function useFormatDelay(): (delay: Delay, style?: 'spoken') => string {
  const t = useStrings(liveDataStrings);
  return ({ minutes }, style) => {
    if (minutes < 0) return t('early', { count: -minutes });
    return t(style === 'spoken' ? 'spokenLate' : 'late', { count: minutes });
  };
}
