import type { Polyline } from '@/api/types';

/** Approximate shapes, drawn from known waypoints, that make the preview's map read as Berlin. */
function parsePolyline(points: string): Polyline {
  return points.split(' ').map((point) => point.split(',').map(Number) as [number, number]);
}

export const WATERWAYS = [
  // Spree
  {
    widthMeters: 70,
    points:
      '52.447,13.625 52.449,13.573 52.459,13.520 52.473,13.494 52.487,13.487 52.495,13.466 52.502,13.446 52.509,13.429 52.515,13.417 52.514,13.409 52.519,13.403 52.5225,13.395 52.5215,13.386 52.5195,13.378 52.523,13.372 52.518,13.362 52.519,13.353 52.5235,13.346 52.519,13.339 52.517,13.333 52.5245,13.326 52.519,13.317 52.522,13.300 52.530,13.292 52.529,13.262 52.533,13.232 52.536,13.209',
  },
  // Landwehrkanal
  {
    widthMeters: 30,
    points:
      '52.498,13.451 52.490,13.439 52.496,13.420 52.496,13.407 52.498,13.391 52.499,13.380 52.505,13.372 52.506,13.355 52.511,13.338 52.515,13.327 52.520,13.319',
  },
  // Havel
  {
    widthMeters: 450,
    points:
      '52.590,13.255 52.565,13.228 52.545,13.215 52.510,13.200 52.485,13.185 52.450,13.165 52.432,13.125 52.413,13.090',
  },
  // Müggelsee
  { widthMeters: 2200, points: '52.437,13.635 52.437,13.662' },
].map(({ widthMeters, points }) => ({ widthMeters, polyline: parsePolyline(points) }));

export const PARKS = [
  // Tiergarten
  '52.5135,13.336 52.5175,13.350 52.5178,13.376 52.5110,13.376 52.5095,13.352 52.5100,13.340',
  // Tempelhofer Feld
  '52.481,13.394 52.480,13.417 52.468,13.419 52.467,13.400 52.472,13.387',
  // Volkspark Friedrichshain
  '52.528,13.426 52.531,13.444 52.526,13.446 52.524,13.433',
  // Treptower Park and Plänterwald
  '52.493,13.462 52.487,13.482 52.484,13.495 52.472,13.490 52.484,13.467',
  // Hasenheide
  '52.4875,13.409 52.4865,13.421 52.4815,13.420 52.4825,13.408',
  // Humboldthain
  '52.548,13.386 52.545,13.391 52.541,13.383 52.544,13.378',
  // Rehberge
  '52.557,13.323 52.551,13.341 52.544,13.332 52.550,13.319',
  // Grunewald
  '52.505,13.212 52.500,13.268 52.468,13.268 52.440,13.212 52.445,13.180 52.482,13.195',
].map(parsePolyline);

export const NEIGHBOURHOODS: Record<string, [number, number]> = {
  Mitte: [52.528, 13.397],
  Kreuzberg: [52.493, 13.404],
  Friedrichshain: [52.512, 13.455],
  'Prenzlauer Berg': [52.543, 13.428],
  Neukölln: [52.477, 13.442],
  Schöneberg: [52.487, 13.352],
  Charlottenburg: [52.51, 13.3],
  Moabit: [52.529, 13.341],
  Wedding: [52.552, 13.358],
  Spandau: [52.54, 13.19],
  Steglitz: [52.455, 13.33],
  Köpenick: [52.44, 13.585],
  Lichtenberg: [52.525, 13.5],
  Pankow: [52.572, 13.41],
};
