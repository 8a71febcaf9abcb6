import type { ReactNode } from 'react';

import type { Disruption } from '@/api/types';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { getBerlinDay, toEpochMs } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { formatDateTime, formatDay } from '@/lib/format';
import { IconText } from '@/ui/icon-text';
import { Box, Card, Row, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';

import { disruptionStrings } from './disruptions.i18n';

function useValidity({ validFrom, validUntil }: Disruption): string {
  const t = useStrings(disruptionStrings);
  const language = useLanguage();
  const now = useNow();
  const formatInstant = (instant: string): string => {
    const day = getBerlinDay(instant);
    const isThisYear = day.slice(0, 4) === getBerlinDay(now).slice(0, 4);
    return isThisYear
      ? formatDateTime(instant, now, language)
      : formatDay(day, 'dayMonthYear', language);
  };

  if (validFrom && validUntil) return `${formatInstant(validFrom)} – ${formatInstant(validUntil)}`;
  if (validUntil) return t('until', { end: formatInstant(validUntil) });
  if (!validFrom) return t('openEnded');
  return t(toEpochMs(validFrom) > now ? 'from' : 'since', { start: formatInstant(validFrom) });
}

export function DisruptionNotice({ disruption }: { disruption: Disruption }): ReactNode {
  const validity = useValidity(disruption);
  return (
    <Box accessible gap="xs" paddingHorizontal="l" paddingVertical="m">
      <Text variant="bodyStrong">{disruption.title}</Text>
      {disruption.text ? <Text variant="teaser">{disruption.text}</Text> : null}
      <IconText
        icon="clock-outline"
        text={validity}
        color={disruption.kind === 'acute' ? 'warning' : 'textMuted'}
      />
    </Box>
  );
}

export function DisruptionsSkeleton({ count }: { count: number }): ReactNode {
  return (
    <Skeleton count={count} gap="m">
      <Card padding="l" gap="m">
        <Row gap="m">
          <SkeletonBlock width={48} height={28} />
          <SkeletonBlock width="50%" height={16} />
        </Row>
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
      </Card>
    </Skeleton>
  );
}
