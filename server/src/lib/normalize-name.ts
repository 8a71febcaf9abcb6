/**
 * Reduces the spellings of a stop, street or place name to one search key:
 * "Schönhauser Straße", "schoenhauser strasse" and "Schonhauserstr." become "schonhauser str".
 */
export function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/([aou])e+/g, '$1')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/ ?str(asse)?\b/g, ' str')
    .trim();
}

/** Like normalizeName, for a name that may be incomplete: "Yorckstras" becomes "yorck str". */
export function normalizePrefix(prefix: string): string {
  return normalizeName(prefix).replace(/(?<=\S) ?stras{0,3}e?$/, ' str');
}

/** The name from each of its words on, without spaces: "kottbussertor", "tor". */
export function listWordSuffixes(words: string[]): string[] {
  return words.map((_, index) => words.slice(index).join(''));
}
