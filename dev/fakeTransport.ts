import type {
  Departure,
  Disruption,
  Journey,
  Leg,
  Line,
  Stop,
  StopLocation,
  Stopover,
} from '@/api/types';
import { MINUTE_MS } from '@/lib/berlin-time';
import { getDistanceMeters, type Point } from '@/lib/geo';
import { normalizeText } from '@/lib/normalize-text';
import type { TransportService } from '@/services/transport-service';

// Sample data: the stops and lines are real, the times and disruptions are not.

const S5: Line = { name: 'S5', product: 'suburban', color: '#EB7405' };
const U2: Line = { name: 'U2', product: 'subway', color: '#DA421E' };
const U8: Line = { name: 'U8', product: 'subway', color: '#224F86' };
const M4: Line = { name: 'M4', product: 'tram', color: '#CC0000' };
const RE1: Line = { name: 'RE1', product: 'regional', color: '#E20019' };
const BUS_100: Line = { name: '100', product: 'bus', color: '#993399' };

function createStop(stopId: string, name: string, lat: number, lng: number, lines: Line[]): Stop {
  return {
    stopId,
    name,
    lat,
    lng,
    lines,
    products: [...new Set(lines.map((line) => line.product))],
  };
}

export const ALEXANDERPLATZ = createStop('900100003', 'Alexanderplatz', 52.5215, 13.4113, [
  U2,
  U8,
  S5,
  M4,
]);
export const KOTTBUSSER_TOR = createStop('900013102', 'Kottbusser Tor', 52.499, 13.4177, [U8]);
export const HAUPTBAHNHOF = createStop('900003201', 'Hauptbahnhof', 52.5256, 13.3689, [S5, RE1]);
const MORITZPLATZ = createStop('900013101', 'Moritzplatz', 52.5037, 13.4109, [U8]);
const FRIEDRICHSTRASSE = createStop('900100001', 'Friedrichstraße', 52.5203, 13.3869, [S5]);
const STOPS = [ALEXANDERPLATZ, KOTTBUSSER_TOR, HAUPTBAHNHOF, MORITZPLATZ, FRIEDRICHSTRASSE];

const SIGNAL_REPAIR = 'Sample: signal repair at Ostkreuz';

function inMinutes(minutes: number): string {
  return new Date((Math.floor(Date.now() / MINUTE_MS) + minutes) * MINUTE_MS).toISOString();
}

function getSource(): { fetchedAt: string; sourceName: string } {
  return { fetchedAt: new Date().toISOString(), sourceName: 'Sample timetable' };
}

function createVehicle(
  line: Line,
  direction: string,
): Pick<Departure, 'tripId' | 'lineName' | 'lineColor' | 'product' | 'direction' | 'operator'> {
  const { name: lineName, color: lineColor, product } = line;
  return {
    tripId: `${lineName}|${direction}`,
    lineName,
    lineColor,
    product,
    direction,
    operator: 'Sample operator',
  };
}

function createDepartures(stopId: string): Departure[] {
  const createDeparture = (
    line: Line,
    direction: string,
    minutes: number,
    delayMinutes?: number,
  ): Departure => ({
    ...createVehicle(line, direction),
    stopId,
    plannedWhen: inMinutes(minutes),
    ...(delayMinutes !== undefined && {
      when: inMinutes(minutes + delayMinutes),
      delaySeconds: delayMinutes * 60,
    }),
    cancelled: false,
    remarks: [],
  });
  return [
    { ...createDeparture(S5, 'Westkreuz', 1, 0), platform: '4' },
    { ...createDeparture(U2, 'Pankow', 0, 2), platform: '1' },
    { ...createDeparture(M4, 'Falkenberg', 3), cancelled: true },
    { ...createDeparture(RE1, 'Frankfurt (Oder)', 0, 6), platform: '1', remarks: [SIGNAL_REPAIR] },
    createDeparture(BUS_100, 'Zoologischer Garten', 7),
    { ...createDeparture(U8, 'Wittenau', 9, 0), platform: '2' },
  ];
}

function createStopover({ stopId, name, lat, lng }: StopLocation, minutes: number): Stopover {
  const when = inMinutes(minutes);
  return { stopId, name, lat, lng, plannedWhen: when, when, delaySeconds: 0, cancelled: false };
}

type LegEnd = Point & Partial<StopLocation>;

function createWalk(from: LegEnd, to: LegEnd, startMinutes: number, endMinutes: number): Leg {
  return {
    origin: from.name ?? '',
    originStopId: from.stopId,
    destination: to.name ?? '',
    destinationStopId: to.stopId,
    departure: inMinutes(startMinutes),
    plannedDeparture: inMinutes(startMinutes),
    arrival: inMinutes(endMinutes),
    plannedArrival: inMinutes(endMinutes),
    walking: true,
    distanceMeters: Math.round(getDistanceMeters(from, to)),
    polyline: [from, to].map(({ lat, lng }) => [lat, lng]),
    hasGeometry: false,
    stopovers: [],
    cancelled: false,
    remarks: [],
  };
}

function createRide(
  line: Line,
  direction: string,
  [from, via, to]: [Stop, Stop, Stop],
  startMinutes: number,
): Leg {
  return {
    ...createWalk(from, to, startMinutes, startMinutes + 7),
    ...createVehicle(line, direction),
    walking: false,
    distanceMeters: undefined,
    delaySeconds: 0,
    arrivalDelaySeconds: 0,
    departurePlatform: '2',
    polyline: [from, via, to].map(({ lat, lng }) => [lat, lng]),
    hasGeometry: true,
    stopovers: [createStopover(via, startMinutes + 3)],
  };
}

/** From near Kottbusser Tor to near Hauptbahnhof, leaving in `minutes`. */
export function createJourney(minutes: number): Journey {
  return {
    legs: [
      createWalk({ lat: 52.4995, lng: 13.4222 }, KOTTBUSSER_TOR, minutes, minutes + 4),
      createRide(U8, 'Wittenau', [KOTTBUSSER_TOR, MORITZPLATZ, ALEXANDERPLATZ], minutes + 4),
      createRide(S5, 'Westkreuz', [ALEXANDERPLATZ, FRIEDRICHSTRASSE, HAUPTBAHNHOF], minutes + 15),
      createWalk(HAUPTBAHNHOF, { lat: 52.5283, lng: 13.372 }, minutes + 22, minutes + 27),
    ],
    departure: inMinutes(minutes),
    arrival: inMinutes(minutes + 27),
    changes: 1,
    refreshToken: String(minutes),
    fare: { euroCents: 400 },
  };
}

const DISRUPTIONS: Disruption[] = [
  {
    id: 'signal',
    kind: 'acute',
    title: SIGNAL_REPAIR,
    text: 'Expect delays of up to ten minutes.',
    lines: [S5, RE1],
    stops: [],
  },
  {
    id: 'works',
    kind: 'planned',
    title: 'Sample: track works',
    text: 'Trams run every 20 minutes.',
    lines: [M4],
    stops: [ALEXANDERPLATZ],
  },
  {
    id: 'lift',
    kind: 'lift',
    title: 'Sample: lift out of service',
    text: 'Please use Kottbusser Tor.',
    lines: [U8],
    stops: [MORITZPLATZ],
  },
];

/** Fixed departures, journeys and remarks, at times relative to the current minute. */
export const fakeTransport: TransportService = {
  searchStops: async (query) =>
    STOPS.filter((stop) => normalizeText(stop.name).includes(normalizeText(query))),
  findNearbyStops: async (point) =>
    STOPS.map((stop) => ({ ...stop, distanceMeters: Math.round(getDistanceMeters(point, stop)) }))
      .filter((stop) => stop.distanceMeters <= 1000)
      .sort((first, second) => first.distanceMeters - second.distanceMeters),
  getBoard: async (stopId, { limit }) => ({
    departures: createDepartures(stopId).slice(0, limit),
    ...getSource(),
  }),
  searchJourneys: async () => ({ journeys: [3, 8, 13].map(createJourney), ...getSource() }),
  refreshJourney: async (refreshToken) => ({
    journey: createJourney(Number(refreshToken)),
    ...getSource(),
  }),
  getTrip: async () => {
    const stops = [KOTTBUSSER_TOR, MORITZPLATZ, ALEXANDERPLATZ, FRIEDRICHSTRASSE, HAUPTBAHNHOF];
    return {
      ...createVehicle(S5, 'Westkreuz'),
      stopovers: stops.map((stop, index) => createStopover(stop, index * 3 - 5)),
      polyline: stops.map(({ lat, lng }) => [lat, lng]),
      remarks: [],
      ...getSource(),
    };
  },
  getDisruptions: async () => ({ disruptions: DISRUPTIONS, ...getSource() }),
  getRailNetwork: async () => {
    const stops = [KOTTBUSSER_TOR, MORITZPLATZ, ALEXANDERPLATZ];
    const line = {
      ...U8,
      stopIds: stops.map((stop) => stop.stopId),
      polyline: stops.map(({ lat, lng }): [number, number] => [lat, lng]),
    };
    return { lines: [line], stations: STOPS };
  },
};
