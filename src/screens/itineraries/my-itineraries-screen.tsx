import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';

import { ContentRowsSkeleton } from '@/features/content/content-row';
import { itineraryStrings } from '@/features/itineraries/itineraries.i18n';
import type { UserItinerary } from '@/features/itineraries/itinerary';
import { NameForm } from '@/features/itineraries/name-form';
import { useCreateItinerary, useItineraries } from '@/features/itineraries/use-itineraries';
import { UserItineraryCard } from '@/features/itineraries/user-itinerary-card';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/button';
import { Box } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { StateView } from '@/ui/state-view';
import { useBottomInset } from '@/ui/use-bottom-inset';

import { itineraryScreenStrings } from './itinerary-screens.i18n';

export function MyItinerariesScreen({ navigation }: ScreenProps<'MyItineraries'>): ReactNode {
  const t = useStrings(itineraryScreenStrings);
  const tItineraries = useStrings(itineraryStrings);
  const bottomInset = useBottomInset();
  const itineraries = useItineraries();
  const createItinerary = useCreateItinerary();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [name, setName] = useState('');
  const openForm = (): void => setIsFormOpen(true);
  const openCurated = (): void => navigation.navigate('Itineraries', undefined, { pop: true });

  function openCreatedItinerary(itinerary: UserItinerary | undefined): void {
    if (!itinerary) return;
    setIsFormOpen(false);
    setName('');
    navigation.push('ItineraryEditor', { id: itinerary.id });
  }

  function renderList(): ReactNode {
    if (!itineraries) return <ContentRowsSkeleton />;
    if (itineraries.length === 0) {
      return (
        <ScreenScrollView>
          <StateView
            icon="map-marker-path"
            title={t('noOwnTitle')}
            message={t('noOwnMessage')}
            action={{ label: t('browse'), onPress: openCurated }}
          />
        </ScreenScrollView>
      );
    }
    return (
      <FlashList
        data={itineraries}
        keyExtractor={(itinerary) => itinerary.id}
        renderItem={({ item }) => (
          <UserItineraryCard
            itinerary={item}
            onPress={() => navigation.push('ItineraryEditor', { id: item.id })}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: 4 }}
        ListFooterComponent={<Button label={t('browse')} variant="text" onPress={openCurated} />}
      />
    );
  }

  return (
    <Box flex={1} style={{ paddingBottom: bottomInset }}>
      <ScreenHeader title={tItineraries('myItineraries')} />
      <Box flex={1}>{renderList()}</Box>
      <Button
        label={tItineraries('newItinerary')}
        icon="plus"
        variant="secondary"
        marginHorizontal="l"
        marginVertical="m"
        onPress={openForm}
      />
      {isFormOpen && (
        <Sheet title={tItineraries('newItinerary')} onClose={() => setIsFormOpen(false)}>
          <NameForm
            name={name}
            submitLabel={tItineraries('create')}
            isSubmitting={createItinerary.isPending}
            onChangeName={setName}
            onSubmit={() =>
              createItinerary.mutate({ name, stops: [] }, { onSuccess: openCreatedItinerary })
            }
          />
        </Sheet>
      )}
    </Box>
  );
}
