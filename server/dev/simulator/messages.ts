import type { Language } from '../../src/lib/languages.ts';
import { formatWallClock, getCurrentMinute, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './clock.ts';
import { formatProduct } from './format-vehicle.ts';
import { getStations, routes, type Call, type Route, type RouteStop } from './network.ts';
import { SAMPLE_DISRUPTIONS, type SampleDisruption } from './sample-disruptions.ts';

const CATEGORIES = {
  acute: { id: 2, name: 'Störung' },
  planned: { id: 1, name: 'Baustelle' },
  lift: { id: 3, name: 'Aufzugsstörung' },
};

function formatMessage(disruption: SampleDisruption, language: Language): object {
  const { kind, lineNames, stopIds, minutesSinceStart, minutesUntilEnd } = disruption;
  const period = kind === 'acute' ? MINUTES_PER_HOUR : MINUTES_PER_DAY;
  const periodStart = Math.floor(getCurrentMinute() / period) * period;
  const start = formatWallClock(periodStart - minutesSinceStart);
  const end = minutesUntilEnd ? formatWallClock(periodStart + minutesUntilEnd) : undefined;
  return {
    id: `HIM_FREETEXT_${SAMPLE_DISRUPTIONS.indexOf(disruption) + 1}`,
    act: true,
    ...disruption[language],
    category: String(CATEGORIES[kind].id),
    messageCategory: [CATEGORIES[kind]],
    sDate: start.date,
    sTime: start.time,
    eDate: end?.date,
    eTime: end?.time,
    affectedProduct: lineNames
      .flatMap((name) => routes.find((route) => route.name === name) ?? [])
      .map(formatProduct),
    affectedStops: {
      StopLocation: getStations(stopIds).map(({ stopId, vbbName, lat, lng }) => ({
        extId: stopId,
        name: vbbName,
        lat,
        lon: lng,
      })),
    },
  };
}

export function formatAllMessages(language: Language): object[] {
  return SAMPLE_DISRUPTIONS.map((disruption) => formatMessage(disruption, language));
}

function isAffected({ lineNames, stopIds }: SampleDisruption, { route, stop }: Call): boolean {
  return lineNames.includes(route.name) && stopIds.includes(stop.station.stopId);
}

export function hasLiftOutage(call: Call): boolean {
  return SAMPLE_DISRUPTIONS.some((sample) => sample.kind === 'lift' && isAffected(sample, call));
}

/** The `Messages` of a ride along `stops`. A lift matters only at `platformStops`. */
export function formatRideMessages(
  route: Route,
  stops: RouteStop[],
  platformStops: RouteStop[],
  language: Language,
): object | undefined {
  const messages = SAMPLE_DISRUPTIONS.filter((sample) =>
    (sample.kind === 'lift' ? platformStops : stops).some((stop) =>
      isAffected(sample, { route, stop }),
    ),
  ).map((sample) => formatMessage(sample, language));
  return messages.length > 0 ? { Message: messages } : undefined;
}
