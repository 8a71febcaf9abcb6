import { formatDateTime, formatDistance, formatDuration, formatEuros } from './format';

it.each([
  [314, 'en', '310 m'],
  [996, 'en', '1.0 km'],
  [2940, 'de', '2,9 km'],
  [12_400, 'en', '12 km'],
])('formats %d m in "%s" as "%s"', (meters, language, expected) => {
  expect(formatDistance(meters, language)).toBe(expected.replace(' ', '\u00A0'));
});

it.each([
  [27, 'en', '27 min'],
  [120, 'en', '2 h'],
  [150, 'de', '2 Std. 30 Min.'],
])('formats %d minutes in "%s" as "%s"', (minutes, language, expected) => {
  expect(formatDuration(minutes, language)).toBe(expected);
});

it('puts the euro sign where each language does', () => {
  expect([formatEuros(400, 'en'), formatEuros(400, 'de')]).toEqual(['€4.00', '4,00 €']);
});

it('adds the date to a time that was not today in Berlin', () => {
  const now = Date.parse('2027-01-15T23:10:00Z');

  expect(formatDateTime('2027-01-15T22:50:00Z', now, 'en')).toBe('15 Jan, 23:50');
});
