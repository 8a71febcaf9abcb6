import type { Product } from '@/api/types';

export const TIME_ZONE = 'Europe/Berlin';

export const CITY_CENTRE = { lat: 52.52, lng: 13.405 };

/** Farther from the centre than this, the user is outside the city. */
export const CITY_RADIUS_METERS = 50_000;

export const PRODUCTS: Product[] = ['suburban', 'subway', 'tram', 'bus', 'regional', 'ferry'];

export const DISTRICT_NAMES: Record<string, string> = {
  'charlottenburg-wilmersdorf': 'Charlottenburg-Wilmersdorf',
  'friedrichshain-kreuzberg': 'Friedrichshain-Kreuzberg',
  lichtenberg: 'Lichtenberg',
  'marzahn-hellersdorf': 'Marzahn-Hellersdorf',
  mitte: 'Mitte',
  neukoelln: 'Neukölln',
  pankow: 'Pankow',
  reinickendorf: 'Reinickendorf',
  spandau: 'Spandau',
  'steglitz-zehlendorf': 'Steglitz-Zehlendorf',
  'tempelhof-schoeneberg': 'Tempelhof-Schöneberg',
  'treptow-koepenick': 'Treptow-Köpenick',
};
