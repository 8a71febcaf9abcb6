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
