import { defineStrings } from '@/i18n/i18n';

export const itineraryScreenStrings = defineStrings('itineraryScreens', {
  curatedSubtitle: { en: 'Ready-made days out', de: 'Fertig geplante Tage' },
  myItinerariesHint: { en: 'Plan a day of your own', de: 'Plane deinen eigenen Tag' },
  noCuratedTitle: { en: 'No itineraries yet', de: 'Noch keine Touren' },
  noCuratedMessage: {
    en: 'The editors have not published any. You can plan your own.',
    de: 'Die Redaktion hat noch keine veröffentlicht. Du kannst selbst eine planen.',
  },

  itinerary: { en: 'Itinerary', de: 'Tour' },
  stops: { en: 'Stops', de: 'Stopps' },
  goodToKnow: { en: 'Before you go', de: 'Bevor es losgeht' },
  personalise: { en: 'Personalise', de: 'Anpassen' },
  openCopy: { en: 'My copy', de: 'Meine Kopie' },

  noOwnTitle: { en: 'No itineraries of your own', de: 'Keine eigenen Touren' },
  noOwnMessage: {
    en: 'Personalise one of ours, or start with an empty one and add your favourite places.',
    de: 'Pass eine unserer Touren an oder starte mit einer leeren und füge deine Lieblingsorte hinzu.',
  },
  browse: { en: 'Browse itineraries', de: 'Touren entdecken' },

  addStop: { en: 'Add a stop', de: 'Stopp hinzufügen' },
  stopRemoved: { en: '{{name}} removed', de: '{{name}} entfernt' },
  noStopsTitle: { en: 'No stops yet', de: 'Noch keine Stopps' },
  noStopsMessage: {
    en: 'Add saved places, sights, stations or addresses. Times and routes follow by themselves.',
    de: 'Füge gemerkte Orte, Sehenswürdigkeiten, Haltestellen oder Adressen hinzu. Zeiten und Wege ergeben sich von selbst.',
  },
  deletedTitle: { en: 'Itinerary deleted', de: 'Tour gelöscht' },

  stopCapacity: {
    en: '{{stopCount}} of {{maxStopCount}} stops',
    de: '{{stopCount}} von {{maxStopCount}} Stopps',
  },
  searchPlaceholder: { en: 'Place, station or address', de: 'Ort, Haltestelle oder Adresse' },
  nearStop: { en: 'Near {{name}}', de: 'In der Nähe: {{name}}' },
  inCentre: { en: 'In the city centre', de: 'Im Stadtzentrum' },
  fromGuide: { en: 'From the guide', de: 'Aus dem Guide' },
  endpoints: { en: 'Stations and addresses', de: 'Haltestellen und Adressen' },
  endpointCredit: {
    en: 'Stations: VBB. Addresses: © OpenStreetMap contributors.',
    de: 'Haltestellen: VBB. Adressen: © OpenStreetMap-Mitwirkende.',
  },
  endpointFailure: {
    en: 'Stations and addresses cannot be searched right now',
    de: 'Haltestellen und Adressen lassen sich gerade nicht suchen',
  },
  noMatchTitle: { en: 'Nothing found', de: 'Nichts gefunden' },
  noMatchMessage: {
    en: 'Check the spelling, or try a street or a station.',
    de: 'Prüfe die Schreibweise oder versuch es mit einer Straße oder Haltestelle.',
  },
  stopAdded: { en: '{{name}} added', de: '{{name}} hinzugefügt' },
});
