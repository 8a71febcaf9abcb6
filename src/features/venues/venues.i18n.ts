import { defineStrings } from '@/i18n/i18n';

export const venuesStrings = defineStrings('venues', {
  noLongerListed: { en: 'No longer listed', de: 'Nicht mehr gelistet' },
  savedCopy: {
    en: 'This is your saved copy. Its details may be out of date.',
    de: 'Das ist deine gemerkte Kopie. Die Angaben können veraltet sein.',
  },
  away: { en: '{{distance}} away', de: '{{distance}} entfernt' },
  website: { en: 'Website', de: 'Website' },
  goodToKnow: { en: 'Plan your visit', de: 'Für deinen Besuch' },
  when: { en: 'When', de: 'Wann' },
  openingHours: { en: 'Opening hours', de: 'Öffnungszeiten' },
  hoursUnknown: {
    en: 'Check the source before you go.',
    de: 'Sieh vor dem Besuch bei der Quelle nach.',
  },
  price: { en: 'Price', de: 'Preis' },
  location: { en: 'Location', de: 'Lage' },
  mapOf: { en: 'Map of {{name}}', de: 'Karte: {{name}}' },
  nearestStations: { en: 'Nearest stations', de: 'Nächste Haltestellen' },
  linkedPlaces: { en: 'Places to go with it', de: 'Passende Orte' },
  linkedEvents: { en: 'Things to do', de: 'Das kannst du unternehmen' },
  stories: { en: 'Stories from this place', de: 'Geschichten von diesem Ort' },
});
