import { z } from 'zod';

import { REGION_BOUNDS } from '../../city.ts';
import { parseBerlinDate } from '../../lib/berlin-time.ts';
import { normalizeName } from '../../lib/normalize-name.ts';
import { hasTwelveHourTimes, isValidOpeningHours } from '../../lib/opening-hours.ts';

// YAML is read without type guessing, so every scalar arrives here as a string.

export const MAX_TITLE_LENGTH = 120;
export const MAX_TEASER_LENGTH = 300;
export const MAX_BODY_LENGTH = 20_000;
const MAX_URL_LENGTH = 2_000;

/** `parse` returns undefined for a value that does not meet `expectation`. */
function createScalarField<T>(
  expectation: string,
  parse: (text: string) => T | undefined,
): z.ZodType<T, string> {
  return z.string({ error: `expected ${expectation}` }).transform((text, context) => {
    const value = parse(text.trim().replace(/\s+/g, ' '));
    if (value !== undefined) return value;

    const excerpt = JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);
    context.addIssue(`expected ${expectation}, found ${excerpt}`);
    return z.NEVER;
  });
}

export function createTextField(maxLength: number): z.ZodType<string, string> {
  return createScalarField(`text of 1 to ${maxLength} characters`, (text) =>
    text && text.length <= maxLength && !/[\p{Cc}\p{Cs}]/u.test(text) ? text : undefined,
  );
}

/** Accepts any spelling of a choice: "Neukölln" for neukoelln, "Flea market" for flea_market. */
export function createChoiceField<T extends string>(choices: readonly T[]): z.ZodType<T, string> {
  const choicesByKey = new Map(choices.map((choice) => [normalizeName(choice), choice]));
  return createScalarField(`one of ${choices.join(', ')}`, (text) =>
    choicesByKey.get(normalizeName(text)),
  );
}

export function createIntegerField(minimum: number, maximum: number): z.ZodType<number, string> {
  return createScalarField(`a whole number from ${minimum} to ${maximum}`, (text) => {
    const value = /^\d+$/.test(text) ? Number(text) : NaN;
    return value >= minimum && value <= maximum ? value : undefined;
  });
}

function createCoordinateField(minimum: number, maximum: number): z.ZodType<number, string> {
  const expectation = `a number from ${minimum} to ${maximum} (Berlin and Brandenburg)`;
  return createScalarField(expectation, (text) => {
    const value = /^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
    return value >= minimum && value <= maximum ? value : undefined;
  });
}

export function createListField<T>(
  element: z.ZodType<T>,
  maxCount: number,
): z.ZodArray<z.ZodType<T>> {
  return z
    .array(element, { error: 'expected a list, such as [first, second]' })
    .max(maxCount, { error: `expected at most ${maxCount} entries` });
}

export function isWebUrl(text: string): boolean {
  return (
    /^https?:\/\/[^\s\p{Cc}]+$/iu.test(text) && text.length <= MAX_URL_LENGTH && URL.canParse(text)
  );
}

export const webUrlField = createScalarField(
  'a link that starts with https:// or http://',
  (text) => (isWebUrl(text) ? text : undefined),
);

export const idField = createScalarField(
  'an id of up to 100 lower-case letters a-z, digits, "-" and "_"',
  (text) => (/^[a-z0-9][a-z0-9_-]{0,99}$/.test(text) ? text : undefined),
);

export const latitudeField = createCoordinateField(REGION_BOUNDS.south, REGION_BOUNDS.north);
export const longitudeField = createCoordinateField(REGION_BOUNDS.west, REGION_BOUNDS.east);

export const dateField = createScalarField(
  'a date such as 2027-01-10 or 10.01.2027, optionally with a time such as 18:30',
  parseBerlinDate,
);

export const openingHoursField = createScalarField(
  'opening hours in OpenStreetMap syntax, such as "Tu-Su 10:00-18:00; PH off"',
  (text) => (text.length <= 500 && isValidOpeningHours(text) ? text : undefined),
).refine(
  (text) => !hasTwelveHourTimes(text),
  'expected 24-hour times with four digits, such as 09:00-17:00: "9-5" would end at 05:00',
);
