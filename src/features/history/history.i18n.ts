import { defineStrings } from '@/i18n/i18n';

export const historyStrings = defineStrings('history', {
  title: { en: 'History', de: 'Geschichte' },
  subtitle: { en: 'Eight centuries in seven eras', de: '800 Jahre, sieben Epochen' },
  mapTitle: { en: 'History map', de: 'Karte der Geschichte' },
  openMap: { en: 'All stories on the map', de: 'Alle Geschichten auf der Karte' },
  openMapHint: {
    en: 'With the course of the Wall through the centre',
    de: 'Mit dem Verlauf der Mauer durch die Innenstadt',
  },
  storyCount_one: { en: '{{count}} story', de: '{{count}} Geschichte' },
  storyCount_other: { en: '{{count}} stories', de: '{{count}} Geschichten' },
  allEras: { en: 'All eras', de: 'Alle Epochen' },
  wallLegend: { en: 'The Wall, approximate', de: 'Mauerverlauf, ungefähr' },
  nearYou: { en: 'History near you', de: 'Geschichte in deiner Nähe' },
  readingTime: { en: '{{count}} min read', de: '{{count}} Min. Lesezeit' },
  placeCount_one: { en: '{{count}} place', de: '{{count}} Ort' },
  placeCount_other: { en: '{{count}} places', de: '{{count}} Orte' },
  showOnMap: { en: 'Show on map', de: 'Auf der Karte zeigen' },
  places: { en: 'Where it happened', de: 'Orte der Geschichte' },
  continueReading: { en: 'Along the timeline', de: 'Weiter auf der Zeitleiste' },
  previous: { en: 'Previous', de: 'Davor' },
  next: { en: 'Next', de: 'Danach' },
  sinceYear: { en: 'Since {{year}}', de: 'Seit {{year}}' },
  emptyTitle: { en: 'No stories yet', de: 'Noch keine Geschichten' },
  emptyMessage: {
    en: 'Until the first stories are published, explore the city’s historic places.',
    de: 'Bis die ersten Geschichten erscheinen, kannst du die historischen Orte entdecken.',
  },
  historicPlaces: { en: 'Historic places', de: 'Historische Orte' },
});
