export const ALEXANDERPLATZ = {
  stopId: '900100003',
  name: 'Alexanderplatz',
  lat: 52.5215,
  lng: 13.4113,
};
export const HAMBURGER_BAHNHOF = { name: 'Hamburger Bahnhof', lat: 52.5283, lng: 13.372 };
