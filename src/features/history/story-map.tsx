import type { ReactNode } from 'react';

import { ContentMap } from '@/features/content/content-map';
import type { ContentSummary } from '@/features/content/content-summary';
import { useStrings } from '@/i18n/i18n';
import { toPoints } from '@/lib/geo';
import { Box, Row, Text } from '@/ui/primitives';
import { FLOATING_SHADOW, useTheme } from '@/ui/theme';

import type { Era } from './eras';
import { historyStrings } from './history.i18n';
import { WALL_POLYLINE } from './wall-line';

const WALL_ERAS: Era[] = ['division', 'reunification'];
const WALL_COLOR = 'danger';
const WALL_WIDTH = 4;

type Props = {
  stories: ContentSummary[];
  initialStoryId?: string;
  /** The era that `stories` were filtered by. */
  era: Era | undefined;
  onOpenStory: (id: string) => void;
};

/** Opens on one story, on the stories of an era, or else on the inner city. */
export function StoryMap({ stories, initialStoryId, era, onOpenStory }: Props): ReactNode {
  const t = useStrings(historyStrings);
  const { colors } = useTheme();
  const isWallShown = !era || WALL_ERAS.includes(era);
  const wallLine = {
    id: 'wall',
    polyline: WALL_POLYLINE,
    color: colors[WALL_COLOR],
    width: WALL_WIDTH,
  };
  return (
    <Box flex={1} marginTop="xs">
      <ContentMap
        items={stories}
        initialSelectedId={era ? undefined : initialStoryId}
        overviewPoints={era ? undefined : toPoints(WALL_POLYLINE)}
        lines={isWallShown ? [wallLine] : []}
        onOpen={(story) => onOpenStory(story.id)}
      />
      {isWallShown && (
        <Row position="absolute" top={12} left={12} right={12} pointerEvents="none">
          <Row
            flexShrink={1}
            gap="s"
            paddingHorizontal="m"
            paddingVertical="xs"
            borderRadius="full"
            backgroundColor="surface"
            style={FLOATING_SHADOW}
          >
            <Box width={18} height={WALL_WIDTH} borderRadius="full" backgroundColor={WALL_COLOR} />
            <Text variant="captionStrong" flexShrink={1}>
              {t('wallLegend')}
            </Text>
          </Row>
        </Row>
      )}
    </Box>
  );
}
