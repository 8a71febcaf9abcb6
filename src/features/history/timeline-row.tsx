import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { Box, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';

import { ERA_YEARS, formatYears, type Era } from './eras';
import { eraStrings } from './eras.i18n';
import { historyStrings } from './history.i18n';
import { StoryCard } from './story-card';
import type { TimelineEntry } from './story-rules';

const RAIL_WIDTH = 40;
const RAIL_CENTRE = 22;

/** `top` centres the dot on the row's first line of text, or on its thumbnail. */
const DOTS = {
  era: { size: 18, top: 23, backgroundColor: 'accent' },
  feature: { size: 10, top: 20, backgroundColor: 'background' },
  story: { size: 10, top: 42, backgroundColor: 'background' },
} as const;

function Rail({ kind }: { kind: TimelineEntry['kind'] }): ReactNode {
  const { size, top, backgroundColor } = DOTS[kind];
  return (
    <Box width={RAIL_WIDTH}>
      <Box flex={1} left={RAIL_CENTRE - 1} width={2} backgroundColor="border" />
      <Box
        position="absolute"
        top={top}
        left={RAIL_CENTRE - size / 2}
        width={size}
        height={size}
        borderRadius="full"
        borderWidth={2}
        borderColor="accent"
        backgroundColor={backgroundColor}
      />
    </Box>
  );
}

function EraHeading({ era }: { era: Era }): ReactNode {
  const t = useStrings(historyStrings);
  const tEra = useStrings(eraStrings);
  const years = ERA_YEARS[era];
  return (
    <Box gap="xs" paddingTop="xl" paddingBottom="xs">
      <Text variant="sectionLabel" color="accent" fontSize={13}>
        {years.endYear ? formatYears(years) : t('sinceYear', { year: years.year })}
      </Text>
      <Text variant="pageHeadline" role="heading">
        {tEra(era)}
      </Text>
      <Text variant="teaser">{tEra(`${era}_intro`)}</Text>
    </Box>
  );
}

type Props = { entry: TimelineEntry; onOpenStory: (id: string) => void };

export function TimelineRow({ entry, onOpenStory }: Props): ReactNode {
  return (
    <Box flexDirection="row" paddingRight="l">
      <Rail kind={entry.kind} />
      <Box flex={1} paddingBottom="s">
        {entry.kind === 'era' ? (
          <EraHeading era={entry.era} />
        ) : (
          <StoryCard
            story={entry.story}
            isFeatured={entry.kind === 'feature'}
            onPress={() => onOpenStory(entry.story.id)}
          />
        )}
      </Box>
    </Box>
  );
}

export function TimelineSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Box flexDirection="row" paddingRight="l">
        <Rail kind="era" />
        <Box flex={1} gap="s" paddingTop="xl">
          <SkeletonBlock width="30%" />
          <SkeletonBlock width="60%" height={28} />
          <SkeletonBlock marginBottom="s" />
          <SkeletonBlock height={280} borderRadius="card" />
          <SkeletonBlock height={94} borderRadius="card" />
          <SkeletonBlock height={94} borderRadius="card" />
        </Box>
      </Box>
    </Skeleton>
  );
}
