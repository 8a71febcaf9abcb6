import { useState, type ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { joinParts } from '@/lib/format';
import { useServices } from '@/services/services';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';

import { itineraryStrings } from './itineraries.i18n';
import { hasStopAt, type UserItinerary } from './itinerary';
import { NameForm } from './name-form';
import type { NewStop } from './use-create-stop';
import { useAddStop, useCreateItinerary, useItineraries } from './use-itineraries';

type Props = {
  stop: NewStop;
  variant?: 'filled' | 'plain';
  onOpenItinerary: (id: string) => void;
};

export function AddToItineraryButton({
  stop,
  variant = 'plain',
  onOpenItinerary,
}: Props): ReactNode {
  const t = useStrings(itineraryStrings);
  const { playHaptic } = useServices();
  const itineraries = useItineraries();
  const addStop = useAddStop();
  const createItinerary = useCreateItinerary();
  const [step, setStep] = useState<'choose' | 'create'>();
  const [name, setName] = useState('');
  const closeSheet = (): void => setStep(undefined);

  function confirmAddition(itinerary: UserItinerary | undefined): void {
    if (!itinerary) return;
    closeSheet();
    setName('');
    playHaptic();
    showToast(t('addedTo', { name: itinerary.name }), {
      label: t('open'),
      onPress: () => onOpenItinerary(itinerary.id),
    });
  }

  return (
    <>
      <IconButton
        label={t('addToItinerary')}
        icon="playlist-plus"
        color={variant === 'plain' ? 'textMuted' : 'text'}
        variant={variant}
        onPress={() => setStep('choose')}
      />
      {step && (
        <Sheet
          title={t(step === 'choose' ? 'addToItinerary' : 'newItinerary')}
          onClose={closeSheet}
        >
          {step === 'choose' ? (
            <>
              <ListRow
                title={t('newItinerary')}
                icon="plus"
                color="accent"
                onPress={() => setStep('create')}
              />
              {itineraries?.map(({ id, name: itineraryName, stops }) => (
                <ListRow
                  key={id}
                  title={itineraryName}
                  subtitle={joinParts([
                    t('stopCount', { count: stops.length }),
                    hasStopAt(stops, stop) && t('alreadyIncluded'),
                  ])}
                  icon="map-marker-path"
                  trailing={<Icon name="plus-circle-outline" color="accent" />}
                  disabled={addStop.isPending}
                  onPress={() =>
                    addStop.mutate({ itineraryId: id, stop }, { onSuccess: confirmAddition })
                  }
                />
              ))}
            </>
          ) : (
            <NameForm
              name={name}
              submitLabel={t('create')}
              isSubmitting={createItinerary.isPending}
              onChangeName={setName}
              onSubmit={() =>
                createItinerary.mutate({ name, stops: [stop] }, { onSuccess: confirmAddition })
              }
            />
          )}
        </Sheet>
      )}
    </>
  );
}
