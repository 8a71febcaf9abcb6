import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ContentRowsSkeleton } from '@/features/content/content-row';
import { CandidateRow } from '@/features/itineraries/candidate-row';
import { MAX_STOP_COUNT, type UserStop } from '@/features/itineraries/itinerary';
import {
  useCreateEndpointCandidate,
  useGuideCandidates,
  useSavedCandidates,
  useSuggestedCandidates,
  type StopCandidate,
} from '@/features/itineraries/stop-candidates';
import type { NewStop } from '@/features/itineraries/use-create-stop';
import { useAddStop, useItinerary } from '@/features/itineraries/use-itineraries';
import { useEndpointSearch } from '@/features/journeys/use-endpoint-search';
import { isSearchable } from '@/features/live-data/remote-search';
import { savedPlacesStrings } from '@/features/saved-places/saved-places.i18n';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { CITY_CENTRE } from '@/lib/city';
import { normalizeText } from '@/lib/normalize-text';
import type { ScreenProps } from '@/navigation/routes';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Box, Text } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { SectionHeader } from '@/ui/section-header';
import { StateView } from '@/ui/state-view';
import { useFeedback } from '@/ui/use-system-actions';

import { itineraryScreenStrings } from './itinerary-screens.i18n';

type ListProps = { stops: UserStop[]; onAdd: (stop: NewStop) => void };
type SectionProps = ListProps & { title: string; candidates: StopCandidate[] };

function CandidateSection({ title, candidates, stops, onAdd }: SectionProps): ReactNode {
  if (candidates.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} paddingHorizontal="l" />
      {candidates.map((candidate, index) => (
        <CandidateRow
          key={index}
          candidate={candidate}
          stops={stops}
          onPress={() => onAdd(candidate.stop)}
        />
      ))}
    </>
  );
}

function Suggestions(props: ListProps): ReactNode {
  const t = useStrings(itineraryScreenStrings);
  const tSavedPlaces = useStrings(savedPlacesStrings);
  // Fixed while the screen is open, so that no row moves under the finger after an addition.
  const [initialStops] = useState(props.stops);
  const lastStop = initialStops.at(-1);
  const savedCandidates = useSavedCandidates();
  const suggestedCandidates = useSuggestedCandidates(lastStop ?? CITY_CENTRE, initialStops);
  if (!savedCandidates) return <ContentRowsSkeleton />;
  return (
    <>
      <CandidateSection {...props} title={tSavedPlaces('title')} candidates={savedCandidates} />
      <CandidateSection
        {...props}
        title={lastStop ? t('nearStop', { name: lastStop.name }) : t('inCentre')}
        candidates={suggestedCandidates}
      />
    </>
  );
}

function SearchResults({ query, ...props }: ListProps & { query: string }): ReactNode {
  const t = useStrings(itineraryScreenStrings);
  const tCommon = useStrings(commonStrings);
  const tSavedPlaces = useStrings(savedPlacesStrings);
  const createEndpointCandidate = useCreateEndpointCandidate();
  const guideCandidates = useGuideCandidates(query) ?? [];
  const savedCandidates = (useSavedCandidates() ?? []).filter(
    ({ stop }) =>
      normalizeText(stop.name).includes(normalizeText(query) || query) &&
      !guideCandidates.some(({ item }) => item?.id === stop.placeId),
  );
  const { results, failure, isFetching, refresh } = useEndpointSearch(query);

  if (results?.length === 0 && guideCandidates.length === 0 && savedCandidates.length === 0) {
    return <StateView icon="magnify" title={t('noMatchTitle')} message={t('noMatchMessage')} />;
  }
  return (
    <>
      <CandidateSection {...props} title={tSavedPlaces('title')} candidates={savedCandidates} />
      <CandidateSection {...props} title={t('fromGuide')} candidates={guideCandidates} />
      <CandidateSection
        {...props}
        title={t('endpoints')}
        candidates={results?.map(createEndpointCandidate) ?? []}
      />
      {!results && !failure && <ContentRowsSkeleton />}
      {failure && (
        <Banner
          icon="cloud-off-outline"
          title={t('endpointFailure')}
          margin="l"
          action={{ label: tCommon('retry'), isBusy: isFetching, onPress: () => void refresh() }}
        />
      )}
      {results?.length ? (
        <Text variant="caption" padding="l">
          {t('endpointCredit')}
        </Text>
      ) : null}
    </>
  );
}

export function AddStopScreen({ navigation, route }: ScreenProps<'AddStop'>): ReactNode {
  const { itineraryId } = route.params;
  const t = useStrings(itineraryScreenStrings);
  const tCommon = useStrings(commonStrings);
  const { showSaved } = useFeedback();
  const stops = useItinerary(itineraryId)?.stops ?? [];
  const { mutate, isPending } = useAddStop();
  const [query, setQuery] = useState('');

  function addStop(stop: NewStop): void {
    if (isPending) return;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    mutate(
      { itineraryId, stop },
      { onSuccess: (itinerary) => itinerary && showSaved(t('stopAdded', { name: stop.name })) },
    );
  }

  return (
    <Box flex={1}>
      <ScreenHeader
        title={t('addStop')}
        subtitle={t('stopCapacity', { stopCount: stops.length, maxStopCount: MAX_STOP_COUNT })}
        actions={
          <Button
            label={tCommon('done')}
            variant="text"
            paddingHorizontal="m"
            onPress={navigation.goBack}
          />
        }
        actionCount={2}
      />
      <Box paddingHorizontal="l" paddingVertical="xs">
        <SearchField placeholder={t('searchPlaceholder')} value={query} onChangeText={setQuery} />
      </Box>
      {!isSearchable(query) ? (
        <ScreenScrollView key="suggestions">
          <Suggestions stops={stops} onAdd={addStop} />
        </ScreenScrollView>
      ) : (
        <ScreenScrollView key="results">
          <SearchResults query={query} stops={stops} onAdd={addStop} />
        </ScreenScrollView>
      )}
    </Box>
  );
}
