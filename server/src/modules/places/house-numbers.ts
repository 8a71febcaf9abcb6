const MAX_RANGE_LENGTH = 100;

function getNumbersBetween(first: number, last: number): string[] {
  const length = last - first - 1;
  if (length > MAX_RANGE_LENGTH) return [];
  return Array.from({ length }, (_, index) => String(first + index + 1));
}

/**
 * The keys under which a house number is found, most specific first:
 * "12 A" has "12a" and "12"; "12/14" has "12" and "14"; "5-7" has "5", "7" and "6".
 */
export function getHouseNumberKeys(houseNumber: string): string[] {
  const text = houseNumber.toLowerCase();
  const listedNumbers = [...text.matchAll(/(\d+)(?: ?([a-z])(?!\p{L}))?/gu)].flatMap(
    ([, digits = '', letter = '']) => [digits + letter, digits],
  );
  // Many Berlin streets are numbered consecutively along one side, so a range has no parity.
  const enclosedNumbers = [...text.matchAll(/(\d+) ?[a-z]? ?[-–] ?(\d+)/g)].flatMap(
    ([, first, last]) => getNumbersBetween(Number(first), Number(last)),
  );
  return [...new Set([...listedNumbers, ...enclosedNumbers])];
}
