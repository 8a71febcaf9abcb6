import { parseBerlinDate } from '../../lib/berlin-time.ts';

/** RFC 822, with the deviations of real feeds: "Sept", German names, no zone. */
const RFC_822_DATE =
  /^(?:\p{L}+\.?,? ?)?(\d{1,2})\.? (\p{L}{3})\p{L}*\.? (\d{4}|\d\d),?(?: (\d{1,2}:\d\d(?::\d\d)?) ?(?:(?:GMT|UTC)?([+-]\d\d:?\d\d)(?: \(\w+\))?|([a-z]+))?)?$/iu;

const MONTH_PREFIXES = 'jan feb mar|mär|mrz apr may|mai jun jul aug sep oct|okt nov dec|dez'.split(
  ' ',
);

const OFFSETS_BY_ZONE = new Map(
  Object.entries({
    Z: 'Z',
    UT: 'Z',
    UTC: 'Z',
    GMT: 'Z',
    CET: '+01',
    MEZ: '+01',
    CEST: '+02',
    MESZ: '+02',
    EDT: '-04',
    EST: '-05',
    CDT: '-05',
    CST: '-06',
    MDT: '-06',
    MST: '-07',
    PDT: '-07',
    PST: '-08',
  }),
);

function convertRfc822ToIso(text: string): string | undefined {
  const match = RFC_822_DATE.exec(text);
  if (!match) return undefined;

  const [, day = '', monthName = '', year = '', time = '00:00', numericOffset = '', zone] = match;
  const month =
    MONTH_PREFIXES.findIndex((prefixes) => prefixes.includes(monthName.toLowerCase())) + 1;
  const offset = zone ? OFFSETS_BY_ZONE.get(zone.toUpperCase()) : numericOffset;
  if (offset === undefined) return undefined;

  const date = [year.padStart(4, '20'), String(month).padStart(2, '0'), day.padStart(2, '0')];
  return `${date.join('-')}T${time.replace(/^\d:/, '0$&')}${offset}`;
}

/** Reads the date of an RSS or Atom entry. Without a zone it is Berlin time. */
export function parseFeedDate(text: string): Date | undefined {
  const line = text.trim().replace(/\s+/g, ' ');
  return parseBerlinDate(convertRfc822ToIso(line) ?? line)?.dateTime.toJSDate();
}
