import { formatOpeningHours } from './opening-hours';

it('puts each rule on a line of its own', () => {
  expect(formatOpeningHours('Mo-Fr 08:00-20:00; Sa 09:00-14:00;', 'en')).toEqual([
    'Mon–Fri 08:00–20:00',
    'Sat 09:00–14:00',
  ]);
});

it('translates weekdays and keywords', () => {
  expect(formatOpeningHours('Su,PH off', 'de')).toEqual(['So, Feiertage geschlossen']);
});

it('describes a place that never closes in words', () => {
  expect(formatOpeningHours('24/7', 'en')).toEqual(['Around the clock']);
});

it('leaves a quoted comment unchanged', () => {
  expect(formatOpeningHours('We "Mo-Fr; off"', 'de')).toEqual(['Mi "Mo-Fr; off"']);
});
