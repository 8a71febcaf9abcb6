import polylineCodec from '@googlemaps/polyline-codec';
import { describe, expect, it } from 'vitest';

import { useTransportApp } from './support/transport-app.ts';
import {
  ALEXANDERPLATZ,
  buildJourney,
  buildLegEnd,
  buildMessage,
  buildProduct,
  buildRide,
  buildTripStops,
  buildWalk,
  DATE,
  FRIEDRICHSTRASSE,
  ZOO,
} from './support/vbb-fixtures.ts';

const { getJourneys } = useTransportApp();

const POINTS = [
  [52.52, 13.41],
  [52.525, 13.37],
  [52.507, 13.333],
];
const STRAIGHT_LINE = [
  [52.5215, 13.4113],
  [52.5069, 13.3327],
];
const POLYLINE_GROUP = {
  polylineDesc: [{ crdEncYX: polylineCodec.encode(POINTS), crdEncS: 'NMN' }],
};

async function getJourney(...legs: object[]) {
  return (await getJourneys([buildJourney(legs)]))[0];
}

async function getLeg(overrides: object) {
  return (await getJourney(buildRide(overrides))).legs[0];
}

describe('leg', () => {
  it('maps a delayed ride between stations', async () => {
    const leg = await getLeg({
      Origin: buildLegEnd(ALEXANDERPLATZ, '12:10', {
        rtTime: '12:12:00',
        track: '3',
        rtTrack: '4',
      }),
      Destination: buildLegEnd(ZOO, '12:25', { rtTime: '12:26:00', track: '6' }),
      PolylineGroup: POLYLINE_GROUP,
    });

    expect(leg).toEqual({
      tripId: '1|100|0|86|11012027|C:B',
      lineName: 'S5',
      lineColor: '#EB7405',
      product: 'suburban',
      operator: 'S-Bahn Berlin GmbH',
      direction: 'Westkreuz',
      origin: 'Alexanderplatz',
      originStopId: ALEXANDERPLATZ,
      destination: 'Zoologischer Garten',
      destinationStopId: ZOO,
      plannedDeparture: '2027-01-11T11:10:00.000Z',
      departure: '2027-01-11T11:12:00.000Z',
      delaySeconds: 120,
      plannedArrival: '2027-01-11T11:25:00.000Z',
      arrival: '2027-01-11T11:26:00.000Z',
      arrivalDelaySeconds: 60,
      departurePlatform: '4',
      plannedDeparturePlatform: '3',
      arrivalPlatform: '6',
      walking: false,
      polyline: POINTS,
      hasGeometry: true,
      stopovers: [],
      cancelled: false,
      remarks: [],
    });
  });

  it('lists only the intermediate stops', async () => {
    const { stopovers } = await getLeg({ Stops: { Stop: buildTripStops() } });

    expect(stopovers).toMatchObject([
      { stopId: FRIEDRICHSTRASSE, name: 'Friedrichstr.', plannedWhen: '2027-01-11T11:14:00.000Z' },
    ]);
  });

  it('gives a coordinate an empty name and no stop id', async () => {
    const Origin = { type: 'ADR', name: '52.521000, 13.413000', date: DATE, time: '12:10:00' };

    const leg = await getLeg({ Origin });

    expect([leg.origin, leg.originStopId]).toEqual(['', undefined]);
  });

  it("reads a walk's geometry from its GisRoute", async () => {
    expect(
      await getLeg({ type: 'WALK', GisRoute: { polylineGroup: POLYLINE_GROUP } }),
    ).toMatchObject({ walking: true, polyline: POINTS, hasGeometry: true });
  });

  it('draws a straight line without geometry', async () => {
    expect(await getLeg({ type: 'WALK', GisRef: { ref: 'G|1' } })).toMatchObject({
      polyline: STRAIGHT_LINE,
      hasGeometry: false,
    });
  });

  it('keeps a leg of an unknown type without a line', async () => {
    const leg = await getLeg({ type: 'GONDOLA', Product: undefined });

    expect([leg.walking, leg.lineName, leg.polyline]).toEqual([false, undefined, STRAIGHT_LINE]);
  });

  it('carries its messages as remarks', async () => {
    const { remarks } = await getLeg({ Messages: { Message: [buildMessage()] } });

    expect(remarks).toEqual(['Signal failure: Trains run less often.']);
  });

  it.each([
    ['the ride', { cancelled: true }, true],
    ['its last stop', { Destination: buildLegEnd(ZOO, '12:25', { cancelled: true }) }, true],
    [
      'only the part after its last stop',
      { Destination: buildLegEnd(ZOO, '12:25', { cancelled: true, cancelledDeparture: true }) },
      false,
    ],
  ])('reports a cancellation of %s', async (_, overrides, cancelled) => {
    expect(await getLeg(overrides)).toMatchObject({ cancelled });
  });
});

describe('journey', () => {
  function buildChange(walkEndTime: string, arrivalOverrides = {}) {
    const arrival = buildLegEnd(FRIEDRICHSTRASSE, '12:14');
    return [
      buildRide({ Destination: { ...arrival, ...arrivalOverrides } }),
      buildWalk(arrival, buildLegEnd(FRIEDRICHSTRASSE, walkEndTime)),
      buildRide({ Origin: buildLegEnd(FRIEDRICHSTRASSE, '12:18') }),
    ];
  }

  it('has no change when direct', async () => {
    expect((await getJourney(buildRide())).changes).toBe(0);
  });

  it('counts a walk inside a station as one change', async () => {
    const { legs, changes } = await getJourney(...buildChange('12:16'));

    expect([legs.length, changes]).toEqual([3, 1]);
  });

  it('drops a walk of 0 minutes at one stop between two rides', async () => {
    const { legs, changes } = await getJourney(...buildChange('12:14'));

    expect([legs.length, changes]).toEqual([2, 1]);
  });

  it('arrives late when the ride before its last walk is late', async () => {
    const [lateRide, walk] = buildChange('12:16', { rtTime: '12:20:00' });

    expect((await getJourney(lateRide, walk)).arrival).toBe('2027-01-11T11:22:00.000Z');
  });

  it('has the full fare of the first ticket', async () => {
    const fareItem = [400, 250].map((price) => ({ price, cur: 'EUR' }));
    const TariffResult = { fareSetItem: [{ name: 'Single AB', fareItem }] };

    const [journey] = await getJourneys([buildJourney(undefined, { TariffResult })]);

    expect(journey.fare).toEqual({ euroCents: 400, name: 'Single AB' });
  });

  it('is left out with a long-distance train', async () => {
    expect(await getJourney(buildRide({ Product: [buildProduct('ICE 1', '32')] }))).toBeUndefined();
  });

  it.each([
    ['no legs', buildJourney([])],
    ['a leg without times', buildJourney([{ type: 'WALK' }])],
    ['no date', buildJourney([buildRide({ Origin: { time: '12:10:00' } })])],
  ])('is kept beside a journey with %s', async (_, malformedJourney) => {
    expect(await getJourneys([malformedJourney, buildJourney()])).toHaveLength(1);
  });
});
