// Builders for records in the shapes of VBB's API. Times are Berlin wall-clock times.

export const DATE = '2027-01-11';
export const ALEXANDERPLATZ = '900100003';
export const FRIEDRICHSTRASSE = '900100001';
export const ZOO = '900023201';

export const STATIONS = {
  [ALEXANDERPLATZ]: { name: 'S+U Alexanderplatz Bhf (Berlin)', lat: 52.5215, lon: 13.4113 },
  [FRIEDRICHSTRASSE]: { name: 'S+U Friedrichstr. Bhf (Berlin)', lat: 52.5203, lon: 13.3869 },
  [ZOO]: { name: 'S+U Zoologischer Garten Bhf (Berlin)', lat: 52.5069, lon: 13.3327 },
};

export function buildProduct(name = 'S5', cls = '1', overrides = {}) {
  return { name, line: name, cls, operator: 'S-Bahn Berlin GmbH', ...overrides };
}

export function buildDeparture(overrides = {}) {
  return {
    stop: STATIONS[ALEXANDERPLATZ].name,
    stopExtId: '300000001',
    mainMastExtId: ALEXANDERPLATZ,
    date: DATE,
    time: '12:10:00',
    direction: 'S Westkreuz (Berlin)',
    JourneyDetailRef: { ref: '1|100|0|86|11012027' },
    ProductAtStop: buildProduct(),
    ...overrides,
  };
}

export function buildPlatform(stopId: string, overrides = {}) {
  return { ...STATIONS[stopId], extId: '300000001', mainMastExtId: stopId, ...overrides };
}

export function buildLegEnd(stopId: string, time: string, overrides = {}) {
  return buildPlatform(stopId, { type: 'ST', date: DATE, time: `${time}:00`, ...overrides });
}

export function buildRide(overrides = {}) {
  return {
    type: 'JNY',
    Origin: buildLegEnd(ALEXANDERPLATZ, '12:10'),
    Destination: buildLegEnd(ZOO, '12:25'),
    direction: 'S Westkreuz (Berlin)',
    JourneyDetailRef: { ref: '1|100|0|86|11012027|C:B' },
    Product: [buildProduct()],
    ...overrides,
  };
}

export function buildWalk(Origin: object, Destination: object, overrides = {}) {
  return { type: 'WALK', Origin, Destination, Product: [{ name: 'Fußweg' }], ...overrides };
}

export function buildJourney(legs: object[] = [buildRide()], overrides = {}) {
  return { LegList: { Leg: legs }, ctxRecon: '¬¶HKI¶T$A=1@X=13413000@Y=52521000', ...overrides };
}

export function buildTripStops() {
  return [
    buildPlatform(ALEXANDERPLATZ, { depDate: DATE, depTime: '12:10:00', depTrack: '4' }),
    buildPlatform(FRIEDRICHSTRASSE, { depDate: DATE, arrTime: '12:13:00', depTime: '12:14:00' }),
    buildPlatform(ZOO, { arrDate: DATE, arrTime: '12:25:00' }),
  ];
}

export function buildJourneyDetail(overrides = {}) {
  return {
    Directions: { Direction: [{ value: 'S Westkreuz (Berlin)' }] },
    Product: [buildProduct()],
    Stops: { Stop: buildTripStops() },
    ...overrides,
  };
}

export function buildMessage(overrides = {}) {
  return {
    id: 'HIM_1',
    act: true,
    head: 'Signal failure.',
    text: 'Trains run less often.',
    sDate: DATE,
    sTime: '06:00:00',
    affectedProduct: [buildProduct()],
    ...overrides,
  };
}
