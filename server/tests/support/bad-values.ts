import fc from 'fast-check';

const MALFORMED_NUMBERS = ['NaN', 'Infinity', '-Infinity', '1e999', '0x10', '1..2', 'NaN,NaN'];
const MALFORMED_DATES = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '+275760-09-13T00:00:00Z',
  '2027-02-30T12:00:00Z',
  '2027-01-11T24:61:00+99:99',
];
const MALFORMED_ENCODINGS = ['%', '%zz', '%E0%A4%A', '%C0%80', '%FF', '\ud800', 'a\udfff'];

/** Valid for some parameters, at the limits of their ranges. */
const BOUNDARY_VALUES = [
  ...['', ' ', '0', '-0', '90', '-90', '180', '-180', '90,180', '51.35,11.26'],
  ...['1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-23:59'],
  ...['__proto__', 'constructor', "'; --", '\\', ',', 'Berlin', 'Str. 1-9999'],
];

const unicodeText = fc.string({ unit: 'binary', maxLength: 30 });

export const valueWithNul = fc.tuple(fc.string(), fc.string()).map((parts) => parts.join('\0'));

export const oversizedValue = fc
  .tuple(fc.constantFrom('a', '9', 'ü', '1,'), fc.integer({ min: 16_001, max: 40_000 }))
  .map(([unit, count]) => unit.repeat(count));

/** Invalid for every parameter except free text. */
export const extremeValue = fc.oneof(
  fc.constantFrom(...MALFORMED_NUMBERS),
  fc.constantFrom(...MALFORMED_DATES),
  fc.constantFrom(...MALFORMED_ENCODINGS),
  fc
    .bigInt({ min: 10n ** 12n, max: 10n ** 40n })
    .chain((value) => fc.constantFrom(`${value}`, `-${value}`)),
  fc.date({ min: new Date('2200-01-01'), noInvalidDate: true }).map((date) => date.toISOString()),
  fc.date({ max: new Date('1969-12-31'), noInvalidDate: true }).map((date) => date.toISOString()),
);

/** Has the format of a cursor or refresh token, but the server did not issue it. */
const forgedToken = fc
  .tuple(
    fc.constantFrom('departAt', 'arriveBy'),
    fc.integer({ min: 0, max: 10 ** 13 - 1 }),
    fc.constant('any'),
    fc.oneof(fc.constant(''), fc.string(), extremeValue),
  )
  .map((parts) => parts.join('.'));

export const anyValue = fc.oneof(
  fc.constantFrom(...BOUNDARY_VALUES),
  extremeValue,
  forgedToken,
  unicodeText,
  fc.string(),
  fc.double().map(String),
);

export const invalidBody = fc.oneof(
  fc.constantFrom('', '{', '\0', '{"refreshToken":"a', '['.repeat(50_000), ' '.repeat(100_000)),
  fc.json(),
  unicodeText,
  fc.jsonValue().map((value) => JSON.stringify({ refreshToken: value, lang: value })),
);
