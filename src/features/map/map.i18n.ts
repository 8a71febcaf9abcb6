import { defineStrings } from '@/i18n/i18n';

export const mapStrings = defineStrings('map', {
  map: { en: 'Map of Berlin', de: 'Karte von Berlin' },
  search: { en: 'Search the map', de: 'Karte durchsuchen' },
  searchPlaceholder: { en: 'Place, stop or address', de: 'Ort, Haltestelle, Adresse' },
  searchHintTitle: { en: 'What are you looking for?', de: 'Wonach suchst du?' },
  searchHintMessage: {
    en: 'Find sights, events, stops, streets and addresses, and see them on the map.',
    de: 'Finde Sehenswertes, Events, Haltestellen, Straßen und Adressen auf der Karte.',
  },
  searchNearby: { en: 'See what is nearby', de: 'In der Nähe suchen' },
  guideResults: { en: 'In the guide', de: 'Im Guide' },
  remoteResults: { en: 'Stops and addresses', de: 'Haltestellen und Adressen' },

  places: { en: 'Places', de: 'Orte' },
  events: { en: 'Events today', de: 'Events heute' },
  stations: { en: 'Stations', de: 'Bahnhöfe' },
  disruptions: { en: 'Disruptions', de: 'Störungen' },
  saved: { en: 'Saved', de: 'Gemerkt' },
  empty_places: {
    en: 'Places appear once the guide has downloaded.',
    de: 'Orte erscheinen, sobald der Guide geladen ist.',
  },
  empty_events: { en: 'No more events today.', de: 'Heute gibt es keine Events mehr.' },
  empty_stations: {
    en: 'Stations appear once you have been online.',
    de: 'Bahnhöfe erscheinen, sobald du einmal online warst.',
  },
  empty_saved: {
    en: 'You have not saved any places yet.',
    de: 'Du hast dir noch keine Orte gemerkt.',
  },
  disruptionsHidden: { en: 'Disruptions are not shown.', de: 'Störungen sind ausgeblendet.' },

  kind_station: { en: 'Station', de: 'Bahnhof' },
  kind_address: { en: 'Address', de: 'Adresse' },
  kind_street: { en: 'Street', de: 'Straße' },
  kind_place: { en: 'Place', de: 'Ort' },
  disruptionAt: { en: 'Disruption at {{name}}', de: 'Störung: {{name}}' },
  allDepartures: { en: 'Departures', de: 'Abfahrten' },
  details: { en: 'Details', de: 'Details' },

  list: { en: 'List', de: 'Liste' },
  listSpoken: { en: 'List what is in view', de: 'Kartenausschnitt als Liste' },
  listTitle: { en: 'In this area', de: 'In diesem Ausschnitt' },
  showMore: { en: 'Show more ({{count}})', de: 'Mehr anzeigen ({{count}})' },
  listEmptyTitle: { en: 'Nothing here', de: 'Hier ist nichts' },
  listEmptyMessage: {
    en: 'Move the map or zoom out to see more.',
    de: 'Verschieb oder verkleinere die Karte, um mehr zu sehen.',
  },
  listFilteredMessage: {
    en: 'Some layers are switched off.',
    de: 'Einige Ebenen sind ausgeschaltet.',
  },
  showAllLayers: { en: 'Show all layers', de: 'Alle Ebenen zeigen' },
});
