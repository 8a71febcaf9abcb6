import type { ReactNode } from 'react';

import { Poster } from '@/features/content/poster';
import { getFilterRange, isSundayEvening, type DateFilter } from '@/features/events/date-filter';
import { formatDateRange, useTextContext } from '@/features/events/occurrence-text';
import { NO_FILTERS } from '@/features/listings/filters';
import { getListedItems } from '@/features/listings/listing-sections';
import { useWeekendGuide } from '@/features/weekend/use-weekend-guide';
import { useStrings } from '@/i18n/i18n';
import { joinParts } from '@/lib/format';
import { Chip, ChipRow } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { Box, CARD_PROPS, Row, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';

import { exploreStrings } from './explore.i18n';

type Props = { onOpen: (preset: { dateFilter: DateFilter; tags?: string[] }) => void };

/** The weekend's cover with its leading pick, and shortcuts to filtered views of it. */
export function WeekendCard({ onOpen }: Props): ReactNode {
  const t = useStrings(exploreStrings);
  const { now, language, t: tEvents } = useTextContext();
  const kind = isSundayEvening(now) ? 'nextWeekend' : 'thisWeekend';
  const dateFilter: DateFilter = { kind };
  const items = getListedItems(useWeekendGuide(dateFilter, NO_FILTERS).sections);
  const [leadingItem] = items;
  const kicker = joinParts([
    formatDateRange(getFilterRange(dateFilter, now), language),
    items.length > 0 && t('ideaCount', { count: items.length }),
  ]);
  const teaser = leadingItem ? t('weekendLead', { title: leadingItem.title }) : t('weekendTeaser');

  return (
    <Box gap="xs">
      <Touchable
        {...CARD_PROPS}
        label={joinParts([tEvents(kind), kicker, teaser], ', ')}
        marginHorizontal="l"
        onPress={() => onOpen({ dateFilter })}
      >
        <Poster
          image={leadingItem?.images[0]}
          category={leadingItem?.category ?? 'walk'}
          size="full"
          aspectRatio={7 / 4}
        />
        <Row gap="m" paddingHorizontal="l" paddingVertical="m">
          <Box flex={1} gap="xxs">
            <Text variant="kicker">{kicker}</Text>
            <Text variant="cardHeadline">{tEvents(kind)}</Text>
            <Text variant="caption">{teaser}</Text>
          </Box>
          <Box padding="s" borderRadius="full" backgroundColor="accent">
            <Icon name="arrow-right" color="onAccent" />
          </Box>
        </Row>
      </Touchable>
      <ChipRow>
        <Chip
          kind="action"
          icon="umbrella-outline"
          label={t('rainyDay')}
          isSelected={false}
          onPress={() => onOpen({ dateFilter, tags: ['indoor', 'family'] })}
        />
        <Chip
          kind="action"
          icon="tag-outline"
          label={t('freeEntry')}
          isSelected={false}
          onPress={() => onOpen({ dateFilter, tags: ['free'] })}
        />
        <Chip
          kind="action"
          icon="calendar-today"
          label={tEvents('today')}
          isSelected={false}
          onPress={() => onOpen({ dateFilter: { kind: 'today' } })}
        />
      </ChipRow>
    </Box>
  );
}
