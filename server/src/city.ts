export const TIME_ZONE = 'Europe/Berlin';

export const CITY_CENTRE = { lat: 52.52, lng: 13.405 };

export const CITY_BOUNDS = { south: 52.338, west: 13.088, north: 52.676, east: 13.762 };

/** Berlin and Brandenburg, the area that VBB serves. */
export const REGION_BOUNDS = { south: 51.35, west: 11.26, north: 53.56, east: 14.77 };

export const DISTRICTS = [
  'mitte',
  'friedrichshain-kreuzberg',
  'pankow',
  'charlottenburg-wilmersdorf',
  'spandau',
  'steglitz-zehlendorf',
  'tempelhof-schoeneberg',
  'neukoelln',
  'treptow-koepenick',
  'marzahn-hellersdorf',
  'lichtenberg',
  'reinickendorf',
] as const;

export type District = (typeof DISTRICTS)[number];

export const PRODUCTS = ['suburban', 'subway', 'tram', 'bus', 'regional', 'ferry'] as const;

export type Product = (typeof PRODUCTS)[number];

export const PRODUCT_COLORS: Record<Product, string> = {
  suburban: '#007734',
  subway: '#224F86',
  tram: '#CC0000',
  bus: '#993399',
  regional: '#E20019',
  ferry: '#0089C8',
};

export const LINE_COLORS: Record<string, string> = {
  U1: '#7DAD4C',
  U2: '#DA421E',
  U3: '#16683D',
  U4: '#F0D722',
  U5: '#7E5330',
  U6: '#8C6DAB',
  U7: '#009BD5',
  U8: '#224F86',
  U9: '#F3791D',
  S1: '#DA6BA2',
  S15: '#DA6BA2',
  S2: '#007734',
  S25: '#007734',
  S26: '#007734',
  S3: '#0066AD',
  S41: '#AA3C1F',
  S42: '#BA622D',
  S45: '#CA8539',
  S46: '#CA8539',
  S47: '#CA8539',
  S5: '#EB7405',
  S7: '#816DA6',
  S75: '#816DA6',
  S8: '#4FA433',
  S85: '#4FA433',
  S9: '#992746',
};
