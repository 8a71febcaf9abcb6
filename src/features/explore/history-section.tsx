import type { ReactNode } from 'react';

import { useContentSummaries } from '@/features/content/content-queries';
import type { ContentSummary } from '@/features/content/content-summary';
import { LanguageTag } from '@/features/content/language-tag';
import { Poster } from '@/features/content/poster';
import { historyStrings } from '@/features/history/history.i18n';
import { StoryCard } from '@/features/history/story-card';
import { useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import { joinParts } from '@/lib/format';
import { Box, Row, Text } from '@/ui/primitives';
import { SectionHeadline } from '@/ui/section-headline';
import { Touchable } from '@/ui/touchable';

import { selectDailyStories } from './explore-selection';
import { exploreStrings } from './explore.i18n';
import { SectionTeaser } from './section-teaser';

type CardProps = { story: ContentSummary; onPress: () => void };

function DailyStoryCard({ story, onPress }: CardProps): ReactNode {
  const t = useStrings(exploreStrings);
  return (
    <Touchable
      label={joinParts([t('storyOfTheDay'), story.title, story.year?.toString()], ', ')}
      gap="s"
      padding="l"
      borderRadius="card"
      backgroundColor="posterNavy"
      onPress={onPress}
    >
      <Row gap="m" alignItems="flex-start">
        <Box flex={1} gap="xs">
          <Text variant="kicker" color="posterPaper">
            {t('storyOfTheDay')}
          </Text>
          <Text
            variant="pageHeadline"
            fontSize={48}
            lineHeight={56}
            color="posterPaper"
            maxFontSizeMultiplier={1.2}
          >
            {story.year}
          </Text>
          <Text variant="listHeadline" color="white">
            {story.title}
          </Text>
        </Box>
        <Poster
          image={story.images[0]}
          category={story.category}
          size="full"
          width="38%"
          aspectRatio={1}
          borderRadius="full"
          borderWidth={3}
          borderColor="posterPaper"
        />
      </Row>
      <Text variant="teaser" color="posterPaper">
        {story.teaser}
      </Text>
      <LanguageTag lang={story.lang} />
    </Touchable>
  );
}

type Props = { onOpenAll: () => void; onOpen: (id: string) => void };

export function HistorySection({ onOpenAll, onOpen }: Props): ReactNode {
  const t = useStrings(exploreStrings);
  const tHistory = useStrings(historyStrings);
  const stories = useContentSummaries('history_story') ?? [];
  const [dailyStory, ...otherStories] = selectDailyStories(stories, useNow());

  return (
    <Box>
      <SectionHeadline
        title={tHistory('title')}
        action={{ label: t('seeAll'), spokenLabel: t('allStories'), onPress: onOpenAll }}
      />
      {dailyStory ? (
        <Box gap="s" paddingHorizontal="l">
          <DailyStoryCard story={dailyStory} onPress={() => onOpen(dailyStory.id)} />
          {otherStories.map((story) => (
            <StoryCard key={story.id} story={story} onPress={() => onOpen(story.id)} />
          ))}
        </Box>
      ) : (
        <SectionTeaser text={tHistory('subtitle')} category="politics" onPress={onOpenAll} />
      )}
    </Box>
  );
}
