import type { Language } from '@/api/types';

const KEYWORDS: Record<string, Record<Language, string>> = {
  Mo: { en: 'Mon', de: 'Mo' },
  Tu: { en: 'Tue', de: 'Di' },
  We: { en: 'Wed', de: 'Mi' },
  Th: { en: 'Thu', de: 'Do' },
  Fr: { en: 'Fri', de: 'Fr' },
  Sa: { en: 'Sat', de: 'Sa' },
  Su: { en: 'Sun', de: 'So' },
  PH: { en: 'public holidays', de: 'Feiertage' },
  SH: { en: 'school holidays', de: 'Schulferien' },
  Mar: { en: 'Mar', de: 'März' },
  May: { en: 'May', de: 'Mai' },
  Oct: { en: 'Oct', de: 'Okt' },
  Dec: { en: 'Dec', de: 'Dez' },
  off: { en: 'closed', de: 'geschlossen' },
  closed: { en: 'closed', de: 'geschlossen' },
  sunrise: { en: 'sunrise', de: 'Sonnenaufgang' },
  sunset: { en: 'sunset', de: 'Sonnenuntergang' },
  '24/7': { en: 'around the clock', de: 'rund um die Uhr' },
};

/** A quoted comment, which is kept as it is, or one token outside of a comment. */
const TOKEN_PATTERN = /"[^"]*"|24\/7|[A-Za-z]+|-|,\s*|\s*(?:;|\|\|)\s*/g;

/** Turns OpenStreetMap's `opening_hours` syntax into one readable line per rule. */
export function formatOpeningHours(openingHours: string, language: Language): string[] {
  return openingHours
    .replace(TOKEN_PATTERN, (token) => {
      if (token.startsWith('"')) return token;
      if (token === '-') return '–';
      if (token.startsWith(',')) return ', ';
      if (/[;|]/.test(token)) return '\n';
      return KEYWORDS[token]?.[language] ?? token;
    })
    .split('\n')
    .filter(Boolean)
    .map((line) => line.charAt(0).toUpperCase() + line.slice(1));
}
