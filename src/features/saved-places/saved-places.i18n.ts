import { defineStrings } from '@/i18n/i18n';

export const savedPlacesStrings = defineStrings('savedPlaces', {
  title: { en: 'Saved places', de: 'Gemerkte Orte' },
  save: { en: 'Save {{name}}', de: '{{name}} merken' },
  saved: { en: 'Saved', de: 'Gemerkt' },
  removed: { en: 'Removed from saved places', de: 'Aus den gemerkten Orten entfernt' },
  notListed: { en: 'No longer listed', de: 'Nicht mehr gelistet' },
  placeCount_one: { en: '{{count}} place', de: '{{count}} Ort' },
  placeCount_other: { en: '{{count}} places', de: '{{count}} Orte' },
  map: { en: 'Map of your saved places', de: 'Karte deiner gemerkten Orte' },
  emptyTitle: { en: 'No saved places', de: 'Keine Orte gemerkt' },
  emptyMessage: {
    en: 'Tap the bookmark on a place or an event to keep it here, offline too.',
    de: 'Tippe bei einem Ort oder Event auf das Lesezeichen. Dann findest du ihn hier, auch offline.',
  },
  explore: { en: 'Discover places', de: 'Orte entdecken' },
  sheetTitle: { en: 'Saved place', de: 'Gemerkter Ort' },
});
