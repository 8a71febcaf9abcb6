import { expect, it } from 'vitest';

import { cleanStopName } from '../../src/modules/stops/stop-name.ts';

it.each([
  ['S+U Alexanderplatz Bhf (Berlin)', 'Alexanderplatz'],
  ['U Stadtmitte (Berlin) [U2]', 'Stadtmitte'],
  ['S+U Alexanderplatz Bhf/Gontardstr. (Berlin)', 'Alexanderplatz/Gontardstr.'],
  ['S+U Berlin Hauptbahnhof', 'Hauptbahnhof'],
  ['S Potsdam Hauptbahnhof', 'Potsdam Hauptbahnhof'],
  ['Berlin, Staaken Bhf', 'Staaken'],
  ['S Schönefeld (bei Berlin)', 'Schönefeld'],
  ['Bad Wilsnack, Bhf', 'Bad Wilsnack'],
  ['S Ostbahnhof (Berlin)', 'Ostbahnhof'],
  ['U Görlitzer Bahnhof (Berlin)', 'Görlitzer Bahnhof'],
  ['Frankfurt (Oder), Bahnhof', 'Frankfurt (Oder), Bahnhof'],
  ['U Berliner Str. (Berlin)', 'Berliner Str.'],
])('shortens "%s" to "%s"', (vbbName, expectedName) => {
  expect(cleanStopName(vbbName)).toBe(expectedName);
});
