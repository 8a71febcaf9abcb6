import { defineStrings } from '@/i18n/i18n';

/** The title of each ContentSection. */
export const sectionStrings = defineStrings('sections', {
  flea_market: { en: 'Flea markets', de: 'Flohmärkte' },
  food_drink: { en: 'Food and drink', de: 'Essen und Trinken' },
  neighbourhood: { en: 'Neighbourhoods', de: 'Kieze' },
  sports_outdoor: { en: 'Sports and outdoors', de: 'Sport und Natur' },
  historic_place: { en: 'Historic places', de: 'Historische Orte' },
  nightlife: { en: 'Nightlife', de: 'Nachtleben' },
  culture: { en: 'Culture', de: 'Kultur' },
  events: { en: 'Events', de: 'Events' },
});

export const listingsStrings = defineStrings('listings', {
  type: { en: 'Type', de: 'Art' },
  allTypes: { en: 'All types', de: 'Alle Arten' },
  openNow: { en: 'Open now', de: 'Jetzt geöffnet' },
  nearestFirst: { en: 'Nearest first', de: 'Nach Entfernung' },
  placeCount_one: { en: '{{count}} place', de: '{{count}} Ort' },
  placeCount_other: { en: '{{count}} places', de: '{{count}} Orte' },
  unknownHours_one: {
    en: '{{count}} place without confirmed hours is not shown.',
    de: '{{count}} Ort ohne bestätigte Öffnungszeiten fehlt hier.',
  },
  unknownHours_other: {
    en: '{{count}} places without confirmed hours are not shown.',
    de: '{{count}} Orte ohne bestätigte Öffnungszeiten fehlen hier.',
  },
  noMatchTitle: { en: 'Nothing matches', de: 'Keine Treffer' },
  noMatchMessage: {
    en: 'Loosen a filter or two to see more of the city.',
    de: 'Mit weniger Filtern siehst du mehr von der Stadt.',
  },
  emptyTitle: { en: 'Nothing here yet', de: 'Hier steht noch nichts' },
  emptyMessage: {
    en: 'The editors add to the guide all the time. Check again soon.',
    de: 'Die Redaktion ergänzt den Guide laufend. Schau bald wieder vorbei.',
  },
  refresh: { en: 'Check now', de: 'Jetzt nachsehen' },
});
