import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ContentRowsSkeleton } from '@/features/content/content-row';
import { getContentRoute } from '@/features/content/open-content';
import { itineraryStrings } from '@/features/itineraries/itineraries.i18n';
import type { UserItinerary, UserStop } from '@/features/itineraries/itinerary';
import { ItineraryMap } from '@/features/itineraries/itinerary-map';
import { ItineraryMenu } from '@/features/itineraries/itinerary-menu';
import {
  useFormatItineraryShareText,
  useSummarizeTimeline,
  useTimetableCredit,
} from '@/features/itineraries/itinerary-text';
import { StartControls } from '@/features/itineraries/start-controls';
import { StopSheet } from '@/features/itineraries/stop-sheet';
import { useFindStopItem } from '@/features/itineraries/use-find-stop-item';
import {
  useDeleteItinerary,
  useEditItinerary,
  useItinerary,
} from '@/features/itineraries/use-itineraries';
import { useTimeline } from '@/features/itineraries/use-timeline';
import { VisitList } from '@/features/itineraries/visit-list';
import { toEndpoint } from '@/features/journeys/endpoint';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import type { ScreenProps } from '@/navigation/routes';
import { Button, IconButton } from '@/ui/button';
import { Box } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { SourceNote } from '@/ui/source-note';
import { StateView } from '@/ui/state-view';
import { useFeedback, useShare } from '@/ui/use-system-actions';

import { itineraryScreenStrings } from './itinerary-screens.i18n';

const MAP_HEIGHT_FRACTION = 0.25;

type Props = ScreenProps<'ItineraryEditor'>;
type EditorProps = Pick<Props, 'navigation'> & { itinerary: UserItinerary };

function ItineraryEditor({ navigation, itinerary }: EditorProps): ReactNode {
  const { id, name, date } = itinerary;
  const t = useStrings(itineraryScreenStrings);
  const tItineraries = useStrings(itineraryStrings);
  const { height } = useWindowDimensions();
  const now = useNow();
  const share = useShare();
  const { showRemoved } = useFeedback();
  const summarizeTimeline = useSummarizeTimeline();
  const formatShareText = useFormatItineraryShareText();
  const findStopItem = useFindStopItem();
  const editItinerary = useEditItinerary(id);
  const deleteItinerary = useDeleteItinerary(navigation.goBack);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [selectedStopId, setSelectedStopId] = useState<string>();

  // The feed's title follows the app's language; the stored name does not.
  const stops = itinerary.stops.map((stop) => ({
    ...stop,
    name: findStopItem(stop)?.title ?? stop.name,
  }));
  const timeline = useTimeline({ ...itinerary, stops });
  const timetableCredit = useTimetableCredit(timeline);
  const selectedStop = stops.find((stop) => stop.id === selectedStopId);
  const selectedItem = selectedStop && findStopItem(selectedStop);
  const closeStopSheet = (): void => setSelectedStopId(undefined);
  const openAddStop = (): void => navigation.push('AddStop', { itineraryId: id });

  function openLeg(from: UserStop, to: UserStop, departure: number): void {
    navigation.push('JourneyPlanner', {
      from: toEndpoint(from),
      to: toEndpoint(to),
      departAt: departure > now ? departure : undefined,
    });
  }

  function removeStop(stop: UserStop): void {
    const index = stops.indexOf(stop);
    const restoreStop = (): void => editItinerary({ kind: 'insertStop', stop, index });
    closeStopSheet();
    editItinerary({ kind: 'removeStop', stopId: stop.id }, () =>
      showRemoved(t('stopRemoved', { name: stop.name }), restoreStop),
    );
  }

  return (
    <Box flex={1}>
      <ScreenHeader
        title={name}
        subtitle={summarizeTimeline(timeline)}
        actions={
          <IconButton
            label={tItineraries('options')}
            icon="dots-vertical"
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {stops.length === 0 ? (
        <ScreenScrollView>
          <StateView
            icon="map-marker-plus-outline"
            title={t('noStopsTitle')}
            message={t('noStopsMessage')}
            action={{ label: t('addStop'), icon: 'plus', onPress: openAddStop }}
          />
        </ScreenScrollView>
      ) : (
        <>
          <Box height={height * MAP_HEIGHT_FRACTION}>
            <ItineraryMap stops={stops} onPressStop={(stop) => setSelectedStopId(stop.id)} />
          </Box>
          <VisitList
            visits={timeline.visits}
            header={
              <StartControls
                start={timeline.start}
                hasDate={Boolean(date)}
                onEdit={editItinerary}
              />
            }
            footer={
              <>
                <Button
                  label={t('addStop')}
                  icon="plus"
                  variant="secondary"
                  marginHorizontal="l"
                  marginTop="l"
                  onPress={openAddStop}
                />
                <SourceNote credit={timetableCredit} />
              </>
            }
            onPressStop={(stop) => setSelectedStopId(stop.id)}
            onPressLeg={openLeg}
            onMove={(stop, toIndex) =>
              editItinerary({ kind: 'moveStop', stopId: stop.id, toIndex })
            }
          />
        </>
      )}
      {selectedStop && (
        <StopSheet
          stop={selectedStop}
          onChangeStay={(stayMinutes) =>
            editItinerary({ kind: 'setStay', stopId: selectedStop.id, stayMinutes })
          }
          onOpenPlace={
            selectedItem &&
            (() => {
              closeStopSheet();
              navigation.push(getContentRoute(selectedItem), { id: selectedItem.id });
            })
          }
          onDirections={() => {
            closeStopSheet();
            navigation.push('JourneyPlanner', { to: toEndpoint(selectedStop) });
          }}
          onRemove={() => removeStop(selectedStop)}
          onClose={closeStopSheet}
        />
      )}
      {isMenuOpen && (
        <ItineraryMenu
          name={name}
          onRename={(newName) => editItinerary({ kind: 'rename', name: newName })}
          onShare={() => share(formatShareText(itinerary, timeline))}
          onDelete={() => deleteItinerary(id)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Box>
  );
}

export function ItineraryEditorScreen({ navigation, route }: Props): ReactNode {
  const t = useStrings(itineraryScreenStrings);
  const tCommon = useStrings(commonStrings);
  const tItineraries = useStrings(itineraryStrings);
  const itinerary = useItinerary(route.params.id);

  if (itinerary === undefined) return <ContentRowsSkeleton />;
  if (itinerary) return <ItineraryEditor navigation={navigation} itinerary={itinerary} />;
  return (
    <>
      <ScreenHeader title={t('itinerary')} />
      <StateView
        icon="trash-can-outline"
        title={t('deletedTitle')}
        message={tItineraries('itineraryDeleted')}
        action={{ label: tCommon('back'), onPress: navigation.goBack }}
      />
    </>
  );
}
