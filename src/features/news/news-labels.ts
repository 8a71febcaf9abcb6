import { getDistrictName, useTaxonomyLabel } from '@/features/content/content-labels';
import type { ContentSummary } from '@/features/content/content-summary';
import { commonStrings } from '@/i18n/common.i18n';
import { useLanguage, useStrings } from '@/i18n/i18n';
import {
  getBerlinDay,
  getDaysBetween,
  getMinutesBetween,
  type CalendarDay,
} from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { formatDateTime, formatDay, joinParts } from '@/lib/format';

import { newsStrings } from './news.i18n';

/** The topic and the district. */
export function useNewsKicker(article: ContentSummary): string {
  const t = useStrings(newsStrings);
  const getLabel = useTaxonomyLabel();
  return joinParts([
    getLabel(article.category),
    article.district ? getDistrictName(article.district) : t('cityWide'),
  ]);
}

/** Relative within the hour and for the rest of the same day; otherwise the date and time. */
export function usePublishedLabel(publishedAt: string): string {
  const t = useStrings(newsStrings);
  const language = useLanguage();
  const now = useNow();
  const minutes = getMinutesBetween(publishedAt, now);
  const isToday = getBerlinDay(publishedAt) === getBerlinDay(now);
  if (Math.abs(minutes) <= 1) return t('justNow');
  if (minutes > 0 && minutes < 60) return t('minutesAgo', { count: minutes });
  if (minutes > 0 && isToday) return t('hoursAgo', { count: Math.floor(minutes / 60) });
  return formatDateTime(publishedAt, now, language);
}

export function useDayLabel(day: CalendarDay): string {
  const t = useStrings(newsStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const ageInDays = getDaysBetween(day, getBerlinDay(useNow()));
  if (ageInDays === 0) return tCommon('today');
  return ageInDays === 1 ? t('yesterday') : formatDay(day, 'longDate', language);
}
