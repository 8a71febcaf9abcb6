import { DISTRICTS, type District } from '../../city.ts';
import { normalizeName } from '../../lib/normalize-name.ts';
import { LOCALITIES } from './localities.ts';

type KeywordRule = { category: string; pattern: RegExp };

const districtsByAreaKey = new Map(
  DISTRICTS.flatMap((district) =>
    [district, ...LOCALITIES[district]].map((name) => [normalizeName(name), district] as const),
  ),
);

/** Also ordinary German words: "Mitte März", "ein Buch". */
const AMBIGUOUS_AREA_KEYS = ['mitte', 'buch'];
const AREA_PREFIX = /^(in|berlin|bezirk|bezirksamt|ortsteil)$/;

/** The longest name comes first. "str" excludes streets named after an area. */
const AREA_IN_TEXT = new RegExp(
  `\\b(${[...districtsByAreaKey.keys()].sort((first, second) => second.length - first.length).join('|')})\\b(?! str\\b)`,
  'g',
);

const NEWS_RULES: KeywordRule[] = [
  {
    category: 'public_safety',
    pattern:
      /polizei|feuerwehr|unfall|\bbrand\b|brandstiftung|festnahme|festgenommen|vermisst|\bwarn|evakuier|bombe|\b(police|fire|accident|arrest(ed)?|warning)\b/i,
  },
  {
    category: 'politics',
    pattern:
      /\bbvv\b|bezirksverordnete|abgeordnetenhaus|senat beschließt|senatsbeschluss|\bwahl(en|lokal|amt|helfe|ergebnis|\b)|volksentscheid|haushaltsplan|doppelhaushalt|gesetz(es)?(entwurf|\b)|\b(election|parliament|council|budget)\b/i,
  },
  {
    category: 'development',
    pattern:
      /neubau|umbau|ausbau|wohnungsbau|\bbau(arbeiten|beginn|start|stelle|projekt|vorhaben)|bebauung|sanier|richtfest|grundstein|spatenstich|stadtentwicklung|\b(construction|housing|renovation)\b/i,
  },
  {
    category: 'community',
    pattern:
      /ehrenamt|nachbarschaft|\bkiez|freiwillige|senior|jugend|familie|bibliothek|ausstellung|konzert|lesung|workshop|(sommer|straßen|kinder|stadtteil)fest|\b(volunteers?|neighbourhood|community|library)\b/i,
  },
];

const FESTIVAL_RULES: KeywordRule[] = [
  { category: 'sport', pattern: /lauf\b|marathon|\brun(ners)?\b|staffel|schwimmen|\bvelo/i },
  { category: 'market', pattern: /markt\b|handwerk|antik/i },
];

const CANCELLATION_NOTICE =
  /^\W*(abgesagt|entfällt|fällt aus|cancell?ed)\b|\b(abgesagt|entfällt|fällt aus|cancell?ed)[!.)\]* ]{0,5}$/i;

/** `name` is exactly a district or locality, optionally after "Bezirksamt" or "Berlin-". */
export function findDistrictByName(name: string): District | undefined {
  return districtsByAreaKey.get(
    normalizeName(name).replace(/^(bezirksamt|berlin) | von berlin$/g, ''),
  );
}

/** Undefined if `title` names no district or locality, or those of several districts. */
export function findDistrictInTitle(title: string): District | undefined {
  const text = normalizeName(title);
  const labels = title.split(/[:()]| [-–] /).map(normalizeName);
  const districts = new Set<District | undefined>();
  for (const { 0: areaKey, index } of text.matchAll(AREA_IN_TEXT)) {
    const previousWord = text.slice(0, index).trimEnd().split(' ').at(-1) ?? '';
    const isMarkedAsArea = AREA_PREFIX.test(previousWord) || labels.includes(areaKey);
    if (isMarkedAsArea || !AMBIGUOUS_AREA_KEYS.includes(areaKey)) {
      districts.add(districtsByAreaKey.get(areaKey));
    }
  }
  return districts.size === 1 ? [...districts][0] : undefined;
}

function findCategory(rules: KeywordRule[], text: string): string | undefined {
  return rules.find(({ pattern }) => pattern.test(text))?.category;
}

export function classifyNews(title: string, teaser: string): string {
  return findCategory(NEWS_RULES, title) ?? findCategory(NEWS_RULES, teaser) ?? 'city';
}

export function classifyFestival(title: string): string {
  return findCategory(FESTIVAL_RULES, title) ?? 'festival';
}

/** Organisers often cancel by editing the title: "ABGESAGT: Hafenfest". */
export function isCancellationNotice(title: string): boolean {
  return CANCELLATION_NOTICE.test(title.trim());
}
