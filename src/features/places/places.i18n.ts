import { defineStrings } from '@/i18n/i18n';

export const placesStrings = defineStrings('places', {
  restaurant: { en: 'Restaurant', de: 'Restaurant' },
  cafe: { en: 'Café', de: 'Café' },
  supermarket: { en: 'Supermarket', de: 'Supermarkt' },
  pharmacy: { en: 'Pharmacy', de: 'Apotheke' },
  atm: { en: 'ATM', de: 'Geldautomat' },
  toilet: { en: 'Toilet', de: 'Toilette' },
  petrol_station: { en: 'Petrol station', de: 'Tankstelle' },
  open: { en: 'Open', de: 'Geöffnet' },
  closed: { en: 'Closed', de: 'Geschlossen' },
  hoursUnknown: { en: 'Hours unknown', de: 'Zeiten unbekannt' },
  walk: { en: '{{duration}} walk', de: '{{duration}} zu Fuß' },
  wheelchair_yes: { en: 'Wheelchair accessible', de: 'Rollstuhlgerecht' },
  wheelchair_limited: { en: 'Partly wheelchair accessible', de: 'Teilweise rollstuhlgerecht' },
  wheelchair_no: { en: 'Not wheelchair accessible', de: 'Nicht rollstuhlgerecht' },
  call: { en: 'Call', de: 'Anrufen' },
  website: { en: 'Website', de: 'Website' },
  credit: { en: '© OpenStreetMap contributors', de: '© OpenStreetMap-Mitwirkende' },
});
