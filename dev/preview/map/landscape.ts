import type { Polyline } from '@/api/types';

/** Approximate shapes, drawn from known waypoints, that make the preview's map read as Berlin. */
function parsePolyline(points: string): Polyline {
  return points.split(' ').map((point) => point.split(',').map(Number) as [number, number]);
}

/** One pass of Chaikin's algorithm, which cuts each corner of a line. */
function cutCorners(polyline: Polyline): Polyline {
  const innerPoints = polyline.slice(1).flatMap(([lat, lng], index) => {
    const [previousLat, previousLng] = polyline[index] ?? [lat, lng];
    return [0.25, 0.75].map((weight): [number, number] => [
      previousLat + (lat - previousLat) * weight,
      previousLng + (lng - previousLng) * weight,
    ]);
  });
  return [...polyline.slice(0, 1), ...innerPoints, ...polyline.slice(-1)];
}

export const WATERWAYS = [
  // Spree
  {
    widthMeters: 60,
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
  // Spreekanal, around Museum Island
  {
    widthMeters: 25,
    points: '52.5138,13.410 52.5112,13.404 52.514,13.399 52.518,13.398 52.5222,13.3935',
  },
  // Berlin-Spandauer Schifffahrtskanal
  {
    widthMeters: 35,
    points:
      '52.523,13.372 52.532,13.370 52.539,13.360 52.540,13.332 52.549,13.312 52.550,13.270 52.562,13.228',
  },
  // Teltowkanal
  {
    widthMeters: 40,
    points:
      '52.405,13.250 52.432,13.315 52.447,13.340 52.455,13.385 52.459,13.430 52.458,13.457 52.435,13.510 52.426,13.572',
  },
  // Müggelsee
  { widthMeters: 2200, points: '52.437,13.635 52.437,13.662' },
].map(({ widthMeters, points }) => ({
  widthMeters,
  polyline: cutCorners(cutCorners(parsePolyline(points))),
}));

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
  // Mauerpark
  '52.5405,13.4025 52.5412,13.4052 52.5482,13.4012 52.5476,13.3985',
  // Park am Gleisdreieck
  '52.5025,13.3735 52.4975,13.3745 52.4975,13.3795 52.4925,13.378 52.4930,13.370 52.4990,13.3705',
  // Görlitzer Park
  '52.4992,13.4315 52.4955,13.4435 52.4938,13.4420 52.4975,13.4300',
  // Viktoriapark
  '52.4895,13.378 52.4893,13.3835 52.4865,13.383 52.4860,13.377',
  // Monbijoupark
  '52.5243,13.3945 52.5237,13.3985 52.5222,13.398 52.5230,13.3945',
  // Schlosspark Charlottenburg
  '52.521,13.291 52.521,13.298 52.529,13.292 52.528,13.286',
  // Jungfernheide
  '52.547,13.274 52.546,13.304 52.540,13.303 52.540,13.275',
  // Wuhlheide
  '52.476,13.520 52.470,13.560 52.456,13.555 52.463,13.525',
  // Tegeler Forst
  '52.630,13.235 52.615,13.280 52.590,13.250 52.575,13.228 52.600,13.215',
  // Müggelberge
  '52.436,13.595 52.424,13.640 52.422,13.690 52.400,13.660 52.415,13.605',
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
  Tiergarten: [52.5125, 13.362],
  Wilmersdorf: [52.487, 13.315],
  Tempelhof: [52.464, 13.385],
  Treptow: [52.488, 13.455],
  Gesundbrunnen: [52.551, 13.389],
  Pankow: [52.572, 13.41],
};
