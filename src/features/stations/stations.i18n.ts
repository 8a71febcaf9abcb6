import { defineStrings } from '@/i18n/i18n';

export const stationStrings = defineStrings('stations', {
  favourite: { en: 'Favourite', de: 'Favorit' },
  favourites: { en: 'Favourites', de: 'Favoriten' },
  addedFavourite: { en: 'Added to favourites', de: 'Zu den Favoriten hinzugefügt' },
  removedFavourite: { en: 'Removed from favourites', de: 'Aus den Favoriten entfernt' },
  removeFavourite: { en: 'Remove {{name}}', de: '{{name}} entfernen' },
  noFavouritesTitle: { en: 'No favourites yet', de: 'Noch keine Favoriten' },
  noFavouritesMessage: {
    en: 'Open a station and tap the star. Its departures then greet you when the app opens.',
    de: 'Öffne eine Haltestelle und tippe auf den Stern. Dann siehst du ihre Abfahrten gleich beim Start.',
  },
  reorderHint: {
    en: 'Drag to reorder. The first favourite also appears on Explore.',
    de: 'Zieh die Einträge in deine Reihenfolge. Der erste erscheint auch unter „Entdecken“.',
  },
  nearby: { en: 'Nearby', de: 'In der Nähe' },
  cityCentre: { en: 'In the city centre', de: 'Im Stadtzentrum' },
  noNearbyTitle: { en: 'No stops within 1 km', de: 'Keine Haltestelle im Umkreis von 1 km' },
  noNearbyMessage: {
    en: 'Search for a station, or plan a journey from here.',
    de: 'Such eine Haltestelle oder plane eine Fahrt von hier aus.',
  },
  search: { en: 'Search stations', de: 'Haltestelle suchen' },
  searchTitle: { en: 'Stations', de: 'Haltestellen' },
  searchHintTitle: { en: 'Find any stop', de: 'Finde jede Haltestelle' },
  searchHintMessage: {
    en: 'Trains, trams, buses and ferries in Berlin and Brandenburg.',
    de: 'Bahnen, Trams, Busse und Fähren in Berlin und Brandenburg.',
  },
  noMatchTitle: { en: 'Nothing found', de: 'Nichts gefunden' },
  noMatchMessage: {
    en: 'Check the spelling, or try the first few letters only.',
    de: 'Prüfe die Schreibweise oder gib nur die ersten Buchstaben ein.',
  },
  walk: { en: '{{duration}} walk', de: '{{duration}} zu Fuß' },
});
