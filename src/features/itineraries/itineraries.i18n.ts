import { defineStrings } from '@/i18n/i18n';

export const itineraryStrings = defineStrings('itineraries', {
  itineraries: { en: 'Itineraries', de: 'Touren' },
  myItineraries: { en: 'My itineraries', de: 'Meine Touren' },
  newItinerary: { en: 'New itinerary', de: 'Neue Tour' },
  stopCount_one: { en: '{{count}} stop', de: '{{count}} Stopp' },
  stopCount_other: { en: '{{count}} stops', de: '{{count}} Stopps' },

  addToItinerary: { en: 'Add to itinerary', de: 'Zur Tour hinzufügen' },
  addedTo: { en: 'Added to “{{name}}”', de: 'Zu „{{name}}“ hinzugefügt' },
  addNamedStop: { en: 'Add {{name}}', de: '{{name}} hinzufügen' },
  station: { en: 'Station', de: 'Haltestelle' },
  alreadyIncluded: { en: 'already included', de: 'schon dabei' },
  open: { en: 'Open', de: 'Öffnen' },

  name: { en: 'Name', de: 'Name' },
  namePlaceholder: { en: 'For example, My Saturday', de: 'Zum Beispiel: Mein Samstag' },
  create: { en: 'Create itinerary', de: 'Tour anlegen' },
  nameRequired: { en: 'Enter a name.', de: 'Gib einen Namen ein.' },
  nameTooLong: {
    en: 'Use at most {{maxNameLength}} characters.',
    de: 'Verwende höchstens {{maxNameLength}} Zeichen.',
  },
  stopLimit: {
    en: 'An itinerary can have at most {{maxStopCount}} stops. Remove one to add another.',
    de: 'Eine Tour kann höchstens {{maxStopCount}} Stopps haben. Entferne zuerst einen.',
  },
  itineraryDeleted: { en: 'This itinerary has been deleted.', de: 'Diese Tour wurde gelöscht.' },

  routeMap: { en: 'Map of the stops', de: 'Karte der Stopps' },
  stay: { en: 'stay {{duration}}', de: '{{duration}} vor Ort' },
  walk: { en: 'Walk {{duration}}', de: '{{duration}} zu Fuß' },
  estimate: { en: 'About {{duration}} · estimate', de: 'ca. {{duration}} · geschätzt' },
  showJourney: { en: 'show the way to {{name}}', de: 'Weg anzeigen: {{name}}' },
  timetableCredit: {
    en: 'Travel times: {{sourceName}}, without waiting or delays. Tap a leg for live times.',
    de: 'Fahrzeiten: {{sourceName}}, ohne Wartezeit und Verspätungen. Tippe auf einen Weg für Live-Zeiten.',
  },
  closedThen: { en: 'Closed then', de: 'Dann geschlossen' },
  opensLater: { en: 'Closed then · opens {{time}}', de: 'Dann geschlossen · öffnet {{time}}' },
  closesEarly: { en: 'Closes at {{time}}', de: 'Schließt um {{time}}' },
  startsLater: { en: 'Does not start until {{time}}', de: 'Beginnt erst {{time}}' },
  endedThen: { en: 'Over by then', de: 'Dann schon vorbei' },

  start: { en: 'Start', de: 'Start' },
  startsAt: { en: 'Starts {{time}}', de: 'Start {{time}}' },
  startTime: { en: 'Start time', de: 'Startzeit' },
  date: { en: 'Date', de: 'Datum' },
  hasDate: { en: 'Plan for a specific day', de: 'Für einen bestimmten Tag planen' },
  dateHint: {
    en: 'Without a date, opening hours are checked for today, or for tomorrow once the itinerary is over.',
    de: 'Ohne Datum gelten die Öffnungszeiten von heute, nach dem Ende der Tour die von morgen.',
  },

  stayLength: { en: 'Length of stay', de: 'Zeit vor Ort' },
  shortenStay: { en: 'Shorter stay', de: 'Kürzer bleiben' },
  extendStay: { en: 'Longer stay', de: 'Länger bleiben' },
  showPlace: { en: 'About this place', de: 'Mehr zu diesem Ort' },
  removeStop: { en: 'Remove stop', de: 'Stopp entfernen' },

  options: { en: 'Itinerary options', de: 'Optionen für die Tour' },
  rename: { en: 'Rename', de: 'Umbenennen' },
  deleteItinerary: { en: 'Delete itinerary', de: 'Tour löschen' },
  deleteTitle: { en: 'Delete “{{name}}”?', de: '„{{name}}“ löschen?' },
  deleteMessage: {
    en: 'The itinerary and its stops are deleted from this phone. This cannot be undone.',
    de: 'Die Tour wird mit allen Stopps von diesem Handy gelöscht. Das lässt sich nicht rückgängig machen.',
  },
  copied: { en: 'Copied to My itineraries', de: 'In „Meine Touren“ kopiert' },
});
