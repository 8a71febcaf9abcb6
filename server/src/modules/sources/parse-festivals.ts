import type { DateTime } from 'luxon';
import { z } from 'zod';

import { parseBerlinDate } from '../../lib/berlin-time.ts';
import { convertHtmlToText } from '../../lib/html-to-text.ts';
import { isWebUrl, MAX_TEASER_LENGTH } from '../publishing/field-schemas.ts';
import { classifyFestival, findDistrictByName, isCancellationNotice } from './classification.ts';
import { resolveFestivalTimes } from './festival-times.ts';
import {
  MAX_FIELD_LENGTH,
  parseEntries,
  type ImportedItem,
  type ParsedSource,
} from './imported-item.ts';
import type { Source } from './source-list.ts';

const FESTIVAL_LIST_PAGE =
  'https://www.berlin.de/sen/web/service/maerkte-feste/strassen-volksfeste/';

/** A clause of its own, unlike "bis 6 Jahre Eintritt frei". */
const FREE_ADMISSION = /(^|[,.;\n] ?)Eintritt frei *($|[,.;!\n])/i;

const textField = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) =>
    String(value ?? '')
      .slice(0, MAX_FIELD_LENGTH)
      .trim(),
  );

// The organiser's name and email address are deliberately not read.
const festivalSchema = z.object({
  id: textField,
  bezeichnung: textField,
  bezirk: textField,
  strasse: textField,
  plz: textField,
  von: textField,
  bis: textField,
  zeit: textField,
  www: textField,
  bemerkungen: textField,
});

type Festival = z.infer<typeof festivalSchema>;

function readFestivals(json: string): Festival[] {
  try {
    return z.object({ index: z.array(festivalSchema) }).parse(JSON.parse(json)).index;
  } catch (error) {
    throw new Error('expected a complete JSON document with the list "index"', { cause: error });
  }
}

function parseDays(field: string, text: string): DateTime[] {
  return text.split(/\s*[\r\n]\s*/).map((line) => {
    const day = parseBerlinDate(line)?.dateTime.startOf('day');
    if (!day) throw new Error(`${field}: expected a date such as 03.09.2027, found "${line}"`);
    return day;
  });
}

/** `von` and `bis` hold one line for each period of a festival. */
function listPeriods({ von, bis }: Festival): { firstDay: DateTime; lastDay: DateTime }[] {
  const firstDays = parseDays('von', von);
  const lastDays = bis ? parseDays('bis', bis) : firstDays;
  return firstDays.map((firstDay, index) => {
    const lastDay = lastDays[index];
    if (lastDays.length !== firstDays.length || !lastDay || lastDay < firstDay) {
      throw new Error('bis: expected one date for each line of von, and not before it');
    }
    return { firstDay, lastDay };
  });
}

function findLink(www: string): string | undefined {
  const [address = ''] = www.split(/[\s,;]+/);
  return [address, address.replace(/^(?=[\p{L}\d-]+\.[\p{L}\d.-]+(\/|$))/u, 'https://')].find(
    isWebUrl,
  );
}

function parseFestival(festival: Festival, source: Source & { homepage?: string }): ImportedItem[] {
  const title = convertHtmlToText(festival.bezeichnung);
  const remarks = convertHtmlToText(festival.bemerkungen);
  if (!title) throw new Error('bezeichnung: expected a name');
  if (isCancellationNotice(title)) return [];

  const district = source.district ?? findDistrictByName(festival.bezirk);
  const postalArea = `${festival.plz} ${district ? 'Berlin' : ''}`.trim();
  const address = [festival.strasse, postalArea].filter(Boolean).join(', ');
  const periods = listPeriods(festival);
  const body = [
    remarks.length > MAX_TEASER_LENGTH && remarks,
    festival.zeit && `Zeiten: ${festival.zeit.replace(/[\r\n]+/g, '; ')}`,
  ];
  return periods.map(({ firstDay, lastDay }) => ({
    identity: [
      source.id,
      festival.id || title,
      (periods.length > 1 || !festival.id) && firstDay.toISODate(),
    ]
      .filter(Boolean)
      .join(' '),
    type: 'event',
    title,
    teaser: remarks || address,
    body: body.filter(Boolean).join('\n'),
    facts: {
      category: source.category ?? classifyFestival(title),
      district,
      tags: FREE_ADMISSION.test(remarks) ? ['outdoor', 'free'] : ['outdoor'],
      address,
      ...resolveFestivalTimes(firstDay, lastDay, festival.zeit),
      sourceUrl: findLink(festival.www) ?? source.homepage ?? FESTIVAL_LIST_PAGE,
    },
  }));
}

export function parseFestivals(json: string, source: Source): ParsedSource {
  return parseEntries(readFestivals(json), (festival) => parseFestival(festival, source));
}
