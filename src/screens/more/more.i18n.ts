import { defineStrings } from '@/i18n/i18n';

export const moreStrings = defineStrings('more', {
  title: { en: 'More', de: 'Mehr' },
  recentJourneys: { en: 'Recent journeys', de: 'Letzte Verbindungen' },
  shortcuts: { en: 'Home and Work', de: 'Zuhause und Arbeit' },
  privacy: { en: 'Privacy and app', de: 'Datenschutz und App' },
  location: { en: 'Location', de: 'Standort' },
  granted: {
    en: 'Allowed while the app is open. Change in settings',
    de: 'Erlaubt, solange die App offen ist. In den Einstellungen ändern',
  },
  undetermined: { en: 'Off. Tap to allow', de: 'Aus. Tippe zum Erlauben' },
  denied: { en: 'Not allowed. Tap to allow', de: 'Nicht erlaubt. Tippe zum Erlauben' },
  blocked: {
    en: 'Not allowed. Change in settings',
    de: 'Nicht erlaubt. In den Einstellungen ändern',
  },
  about: { en: 'About and disclaimer', de: 'Über die App und Hinweise' },
  clearData: { en: 'Clear all my data', de: 'Alle meine Daten löschen' },
  clearDataTitle: { en: 'Clear all your data?', de: 'Alle deine Daten löschen?' },
  clearDataMessage: {
    en: 'This deletes your saved places, itineraries, favourites, journeys, settings and the offline guide from this phone. It cannot be undone.',
    de: 'Deine gemerkten Orte, Touren, Favoriten, Verbindungen, Einstellungen und der Offline-Guide werden von diesem Handy gelöscht. Das lässt sich nicht rückgängig machen.',
  },
  clearDataConfirm: { en: 'Clear everything', de: 'Alles löschen' },
  storageNote: {
    en: 'No account, no tracking. What you save stays on this phone.',
    de: 'Kein Konto, kein Tracking. Was du dir merkst, bleibt auf diesem Handy.',
  },
});
