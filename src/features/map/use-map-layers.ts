import { useContentSummaries } from '@/features/content/content-queries';
import { useDisruptions } from '@/features/disruptions/use-disruptions';
import { hasKnownDays } from '@/features/events/agenda';
import { getRemainingRange } from '@/features/events/date-filter';
import { getOccurrences } from '@/features/events/occurrences';
import type { FailedQuery } from '@/features/live-data/live-states';
import { useSavedEntries } from '@/features/saved-places/saved-entries';
import { useSettings, type MapLayer } from '@/features/settings/settings-store';
import { useRailNetwork } from '@/features/stations/use-rail-network';
import { useNow } from '@/lib/clock';
import { uniqueBy } from '@/lib/collections';
import type { MapLine } from '@/services/map-view';

import {
  createContentItems,
  createDisruptionItems,
  createSavedItems,
  createStationItems,
  type MapItem,
} from './map-items';

const RAIL_LINE_WIDTH = 3;
/** Of two items with one id, the earlier layer's is shown. */
const PIN_LAYERS: MapLayer[] = ['saved', 'disruptions', 'events', 'places'];

export type MapLayers = {
  /** Includes hidden layers. */
  itemsByLayer: Record<MapLayer, MapItem[]>;
  /** The items of all visible layers but Stations. */
  pinItems: MapItem[];
  stationItems: MapItem[];
  railLines: MapLine[];
  /** Present while the Disruptions layer is visible and has no live data. */
  failedDisruptions: FailedQuery | undefined;
};

function useEventsToday(now: number): MapItem[] {
  const events = useContentSummaries('event') ?? [];
  const range = getRemainingRange({ kind: 'today' }, now);
  return createContentItems(
    events.filter((event) => hasKnownDays(event) && getOccurrences(event, range).length > 0),
  );
}

export function useMapLayers(): MapLayers {
  const hiddenLayers = useSettings((settings) => settings.hiddenMapLayers);
  const showsStations = !hiddenLayers.includes('stations');
  const showsDisruptions = !hiddenLayers.includes('disruptions');
  const now = useNow();
  const venues = useContentSummaries('venue');
  const events = useEventsToday(now);
  const savedEntries = useSavedEntries();
  const network = useRailNetwork();
  const disruptionQuery = useDisruptions(showsDisruptions);
  const disruptionList = disruptionQuery.data;

  const itemsByLayer = {
    places: createContentItems(venues ?? []),
    events,
    stations: network ? createStationItems(network) : [],
    disruptions: disruptionList ? createDisruptionItems(disruptionList, now) : [],
    saved: createSavedItems(savedEntries ?? []),
  };
  const pinItems = uniqueBy(
    PIN_LAYERS.flatMap((layer) => (hiddenLayers.includes(layer) ? [] : itemsByLayer[layer])),
    (item) => item.id,
  );
  const railLines = (network && showsStations ? network.lines : []).map(
    ({ name, polyline, color }) => ({ id: name, polyline, color, width: RAIL_LINE_WIDTH }),
  );

  return {
    itemsByLayer,
    pinItems,
    stationItems: showsStations ? itemsByLayer.stations : [],
    railLines,
    failedDisruptions: showsDisruptions && disruptionQuery.failure ? disruptionQuery : undefined,
  };
}
