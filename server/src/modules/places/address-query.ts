export type AddressQuery = {
  /** The text before the first comma, which may contain a number: "Straße 70", "Café 1900". */
  name: string;
  /** `name` read as a street and a house number. */
  address?: { street: string; houseNumber: string };
  postcode?: string;
  /** The locality or town; empty if there is none. */
  area: string;
};

const POSTCODE = /\b\d{5}\b/;
const CITY_OR_COUNTRY = /\b(berlin|deutschland|germany)\b/gi;
const HOUSE_NUMBER = String.raw`\d{1,4}(?: ?[a-z])?(?: ?[-–/;+] ?(?:\d{1,4} ?[a-z]?|[a-z]))*`;
// The lookahead excludes the ordinal in "Straße des 17. Juni".
const TRAILING_NUMBER = new RegExp(
  String.raw`^(?<street>.*?\p{L}.*?)(?<!\d)(?<houseNumber>${HOUSE_NUMBER})(?= |$)(?<area>\D*)$`,
  'iu',
);
const LEADING_NUMBER = new RegExp(`^(?<houseNumber>${HOUSE_NUMBER}) (?<street>.+)$`, 'iu');

export function removeCity(text: string): string {
  return text.replace(CITY_OR_COUNTRY, '').trim();
}

/** Splits "Bernauer Str. 63-64, 13355 Berlin" into its parts, all but the name optional. */
export function parseAddressQuery(query: string): AddressQuery {
  const parts = query.replace(/\s+/g, ' ').replace(POSTCODE, ',').split(',');
  const [firstPart = query, ...otherParts] = parts.filter((part) => removeCity(part) !== '');
  const name = firstPart.trim();
  const match = TRAILING_NUMBER.exec(name) ?? LEADING_NUMBER.exec(name);
  const { street, houseNumber, area = '' } = match?.groups ?? {};
  return {
    name,
    address: street && houseNumber ? { street: street.trim(), houseNumber } : undefined,
    postcode: POSTCODE.exec(query)?.[0],
    area: removeCity([area, ...otherParts].join(' ')),
  };
}
