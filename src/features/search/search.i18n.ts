import { defineStrings } from '@/i18n/i18n';

export const searchStrings = defineStrings('search', {
  title: { en: 'Search', de: 'Suche' },
  placeholder: { en: 'Places, events, stories, news', de: 'Orte, Events, Geschichten' },
  suggestionsTitle: { en: 'Try', de: 'Zum Beispiel' },
  suggestions: {
    en: 'Wall, Flea market, Museum, Lake, Currywurst, Jazz',
    de: 'Mauer, Flohmarkt, Museum, See, Currywurst, Jazz',
  },
  browse: { en: 'Browse', de: 'Stöbern' },
  Weekend: { en: 'This weekend', de: 'Dieses Wochenende' },
  Nearby: { en: 'Nearby', de: 'In der Nähe' },
  History: { en: 'History', de: 'Geschichte' },
  Itineraries: { en: 'Itineraries', de: 'Touren' },
  Essentials: { en: 'City Essentials', de: 'Gut zu wissen' },
  StationSearch: { en: 'Find a station', de: 'Haltestelle suchen' },
  places: { en: 'Places', de: 'Orte' },
  events: { en: 'Events', de: 'Events' },
  stories: { en: 'History', de: 'Geschichte' },
  essentials: { en: 'Essentials', de: 'Gut zu wissen' },
  news: { en: 'News', de: 'News' },
  itineraries: { en: 'Itineraries', de: 'Touren' },
  showAll: { en: 'Show all {{count}}', de: 'Alle {{count}} zeigen' },
  corrected: {
    en: 'No exact match. Showing similar words.',
    de: 'Kein genauer Treffer. Du siehst ähnliche Wörter.',
  },
  noResultsTitle: { en: 'Nothing found', de: 'Nichts gefunden' },
  noResultsMessage: {
    en: 'The guide has nothing on “{{query}}”. Try fewer or different words, or look for a station.',
    de: 'Zu „{{query}}“ steht nichts im Guide. Versuch es mit anderen Wörtern oder such eine Haltestelle.',
  },
});
