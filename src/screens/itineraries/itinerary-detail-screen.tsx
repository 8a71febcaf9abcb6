import { Fragment, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { ItineraryStop } from '@/api/types';
import { useTaxonomyLabel } from '@/features/content/content-labels';
import { useCuratedItineraries } from '@/features/content/content-queries';
import { EmptyFeedState, MissingItemState } from '@/features/content/feed-states';
import { MarkdownBody } from '@/features/content/markdown-body';
import { getContentRoute } from '@/features/content/open-content';
import { Poster } from '@/features/content/poster';
import {
  COVER_ASPECT_RATIO,
  ItineraryCardsSkeleton,
  ItineraryFacts,
} from '@/features/itineraries/curated-itinerary-card';
import { ItineraryMap } from '@/features/itineraries/itinerary-map';
import { LegRow } from '@/features/itineraries/leg-row';
import { estimateLeg } from '@/features/itineraries/legs';
import { StopCard } from '@/features/itineraries/stop-card';
import { useFindStopItem } from '@/features/itineraries/use-find-stop-item';
import { useItineraries } from '@/features/itineraries/use-itineraries';
import { usePersonalise } from '@/features/itineraries/use-personalise';
import { toEndpoint } from '@/features/journeys/endpoint';
import { useLanguage, useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { PageHeadline } from '@/ui/page-headline';
import { Box, Card, Divider, Row, Text } from '@/ui/primitives';
import { ScreenHeader } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { SourceNote } from '@/ui/source-note';
import { useBottomInset } from '@/ui/use-bottom-inset';

import { itineraryScreenStrings } from './itinerary-screens.i18n';

const MAP_HEIGHT = 220;

export function ItineraryDetailScreen({
  navigation,
  route,
}: ScreenProps<'ItineraryDetail'>): ReactNode {
  const t = useStrings(itineraryScreenStrings);
  const language = useLanguage();
  const getLabel = useTaxonomyLabel();
  const bottomInset = useBottomInset();
  const findStopItem = useFindStopItem();
  const { personalise, isPending } = usePersonalise();
  const itineraries = useCuratedItineraries();
  const itinerary = itineraries?.find(({ id }) => id === route.params.id);
  const copy = useItineraries()?.find(({ sourceId }) => sourceId === route.params.id);
  const openEditor = (id: string): void => navigation.push('ItineraryEditor', { id });

  function openStop(stop: ItineraryStop): void {
    const item = findStopItem(stop);
    if (item) navigation.push(getContentRoute(item), { id: item.id });
    else navigation.push('JourneyPlanner', { to: toEndpoint(stop) });
  }

  if (!itinerary) {
    return (
      <Box flex={1}>
        <ScreenHeader title={t('itinerary')} />
        <EmptyFeedState isReading={!itineraries} skeleton={<ItineraryCardsSkeleton count={1} />}>
          <MissingItemState onBack={navigation.goBack} />
        </EmptyFeedState>
      </Box>
    );
  }

  const { stops, theme } = itinerary;
  return (
    <Box flex={1} style={{ paddingBottom: bottomInset }}>
      <ScreenHeader title={t('itinerary')} />
      <ScrollView>
        <Poster
          image={itinerary.images[0]}
          category={theme}
          size="full"
          aspectRatio={COVER_ASPECT_RATIO}
        />
        <Box padding="l" gap="xs">
          <Text variant="kicker">{getLabel(theme)}</Text>
          <PageHeadline title={itinerary.title[language]} />
          <Text variant="teaser">{itinerary.teaser}</Text>
          <ItineraryFacts itinerary={itinerary} />
        </Box>
        <Box paddingHorizontal="l">
          <Card height={MAP_HEIGHT}>
            <ItineraryMap stops={stops} onPressStop={openStop} />
          </Card>
          <SectionHeader title={t('stops')} marginTop="s" />
          {stops.map((stop, index) => {
            const nextStop = stops[index + 1];
            return (
              <Fragment key={index}>
                <StopCard
                  stop={stop}
                  item={findStopItem(stop)}
                  index={index}
                  note={stop.note}
                  trailing={<Icon name="chevron-right" size={20} color="textMuted" />}
                  onPress={() => openStop(stop)}
                />
                {nextStop && (
                  <LegRow
                    leg={estimateLeg(stop, nextStop)}
                    destinationName={nextStop.name}
                    onPress={() =>
                      navigation.push('JourneyPlanner', {
                        from: toEndpoint(stop),
                        to: toEndpoint(nextStop),
                      })
                    }
                  />
                )}
              </Fragment>
            );
          })}
          <SectionHeader title={t('goodToKnow')} marginTop="l" />
          <MarkdownBody markdown={itinerary.body} />
        </Box>
        <SourceNote />
      </ScrollView>
      <Divider />
      <Row gap="s" paddingHorizontal="l" paddingVertical="s" flexWrap="wrap">
        {copy && (
          <Button
            label={t('openCopy')}
            variant="secondary"
            flexGrow={1}
            onPress={() => openEditor(copy.id)}
          />
        )}
        <Button
          label={t('personalise')}
          icon="playlist-edit"
          flexGrow={1}
          disabled={isPending}
          onPress={() => personalise(itinerary, openEditor)}
        />
      </Row>
    </Box>
  );
}
