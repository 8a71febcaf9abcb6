import type { ReactNode } from 'react';

import type { ContentSummary } from '@/features/content/content-summary';
import { contentStrings } from '@/features/content/content.i18n';
import { getOpeningState } from '@/features/content/schedule';
import { formatDateRange, formatHours, useTextContext } from '@/features/events/occurrence-text';
import { getSpan } from '@/features/events/occurrences';
import { useStrings } from '@/i18n/i18n';
import { DAY_MS, formatClock, getBerlinDay } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { formatDay } from '@/lib/format';
import { Icon, type IconName } from '@/ui/icon';
import { ListGroup } from '@/ui/list-row';
import { Box, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';
import { useOpenLink } from '@/ui/use-system-actions';

import { OpeningHoursTable } from './opening-hours-table';
import { venuesStrings } from './venues.i18n';

type FactProps = { icon: IconName; label: string; children: ReactNode };

function Fact({ icon, label, children }: FactProps): ReactNode {
  return (
    <Box flexGrow={1} flexShrink={1} flexDirection="row" gap="m" padding="m">
      <Icon name={icon} size={20} color="textMuted" />
      <Box flex={1}>
        <Text variant="caption">{label}</Text>
        {children}
      </Box>
    </Box>
  );
}

function EventTimes({ item }: { item: ContentSummary }): ReactNode {
  const context = useTextContext();
  const span = getSpan(item);
  const day = getBerlinDay(span.start);
  if (span.end - span.start < DAY_MS) {
    return (
      <>
        <Text>{formatDay(day, 'longDate', context.language)}</Text>
        <Text>{formatHours(item, { day, sessions: [span] }, context)}</Text>
      </>
    );
  }

  const hasOwnTimes = !item.openingHours && formatClock(span.start) !== '00:00';
  const formatInstant = (instant: number): string =>
    `${formatDay(getBerlinDay(instant), 'shortDate', context.language)}, ${formatClock(instant)}`;
  return (
    <Text>
      {hasOwnTimes
        ? `${formatInstant(span.start)} – ${formatInstant(span.end)}`
        : formatDateRange(span, context.language)}
    </Text>
  );
}

/** The dates, hours, price and source of a place or event. */
export function PlaceFacts({ item }: { item: ContentSummary }): ReactNode {
  const t = useStrings(venuesStrings);
  const tContent = useStrings(contentStrings);
  const openLink = useOpenLink();
  const isAlwaysOpen = getOpeningState(item, useNow()).kind === 'alwaysOpen';
  const hasUnknownHours = !item.openingHours && !item.startsAt && item.tags.includes('indoor');

  return (
    <ListGroup borderColor="border">
      {item.startsAt ? (
        <Fact icon="calendar-blank-outline" label={t('when')}>
          <EventTimes item={item} />
        </Fact>
      ) : null}
      {item.openingHours ? (
        <Fact icon="clock-outline" label={t('openingHours')}>
          {isAlwaysOpen ? (
            <Text>{tContent('alwaysOpen')}</Text>
          ) : (
            <OpeningHoursTable schedule={item} />
          )}
        </Fact>
      ) : null}
      {hasUnknownHours && (
        <Fact icon="clock-outline" label={t('openingHours')}>
          <Text>{t('hoursUnknown')}</Text>
        </Fact>
      )}
      {item.priceNote ? (
        <Fact icon="ticket-outline" label={t('price')}>
          <Text>{item.priceNote}</Text>
        </Fact>
      ) : null}
      <Touchable
        role="link"
        label={`${tContent('source')}: ${item.sourceName}`}
        flexDirection="row"
        alignItems="center"
        paddingRight="m"
        onPress={() => openLink(item.sourceUrl)}
      >
        <Fact icon="web" label={tContent('source')}>
          <Text color="accent">{item.sourceName}</Text>
        </Fact>
        <Icon name="open-in-new" size={18} color="accent" />
      </Touchable>
    </ListGroup>
  );
}
