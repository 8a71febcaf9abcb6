export const ERAS = [
  'beginnings',
  'prussia_empire',
  'weimar',
  'nazi_era',
  'division',
  'reunification',
  'today',
] as const;

export type Era = (typeof ERAS)[number];

export const ERA_YEARS: Record<Era, { year: number; endYear?: number }> = {
  beginnings: { year: 1237, endYear: 1700 },
  prussia_empire: { year: 1701, endYear: 1918 },
  weimar: { year: 1918, endYear: 1933 },
  nazi_era: { year: 1933, endYear: 1945 },
  division: { year: 1945, endYear: 1989 },
  reunification: { year: 1989, endYear: 1999 },
  today: { year: 2000 },
};

/** An era that this version does not know is replaced by the era of the story's year. */
export function getStoryEra({ era, year = 0 }: { era?: string; year?: number }): Era {
  return (
    ERAS.find((knownEra) => knownEra === era) ??
    ERAS.find((knownEra) => year <= (ERA_YEARS[knownEra].endYear ?? Infinity)) ??
    'today'
  );
}

export function formatYears({ year, endYear }: { year?: number; endYear?: number }): string {
  return [...new Set([year, endYear])].filter(Boolean).join(' – ');
}
