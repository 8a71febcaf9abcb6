import { defineStrings } from '@/i18n/i18n';

export const nearbyStrings = defineStrings('nearby', {
  title: { en: 'Nearby', de: 'In der Nähe' },
  around_user: { en: 'Around you', de: 'Rund um deinen Standort' },
  around_city: { en: 'Around the city centre', de: 'Rund ums Stadtzentrum' },
  around_area: { en: 'Around the marked point', de: 'Rund um den markierten Punkt' },
  searchCentre: { en: 'Centre of the search', de: 'Mitte der Suche' },
  map: { en: 'Map of the results', de: 'Karte der Ergebnisse' },
  radius: { en: 'Search radius', de: 'Umkreis' },
  openNow: { en: 'Open now', de: 'Jetzt offen' },
  searchArea: { en: 'Search this area', de: 'Hier suchen' },
  resultCount_one: { en: '1 place', de: '1 Ort' },
  resultCount_other: { en: '{{count}} places', de: '{{count}} Orte' },
  resultLimit: { en: 'The nearest {{count}} places', de: 'Die {{count}} nächsten Orte' },
  emptyTitle: { en: 'Nothing within {{radius}}', de: 'Nichts im Umkreis von {{radius}}' },
  emptyOpenTitle: {
    en: 'Nothing open within {{radius}}',
    de: 'Nichts geöffnet im Umkreis von {{radius}}',
  },
  widenMessage: { en: 'Try looking a little further.', de: 'Such etwas weiter weg.' },
  widen: { en: 'Search within {{radius}}', de: 'Auf {{radius}} erweitern' },
  openFilterMessage: {
    en: 'Places with unknown hours are left out, and may be open.',
    de: 'Orte ohne bekannte Zeiten fehlen hier und können geöffnet sein.',
  },
  moveMapMessage: {
    en: 'Move the map to search another area, or choose another category.',
    de: 'Verschieb die Karte, um woanders zu suchen, oder wähle eine andere Kategorie.',
  },
  errorTitle: { en: 'Places could not be loaded', de: 'Orte nicht geladen' },
  errorMessage: {
    en: 'The search is not answering right now.',
    de: 'Die Suche antwortet gerade nicht.',
  },
  offlineMessage: {
    en: 'You are offline. Results come back as soon as you reconnect.',
    de: 'Du bist offline. Sobald du wieder Netz hast, geht es weiter.',
  },
  dutyTitle: { en: 'Find a pharmacy on duty', de: 'Notdienst-Apotheke finden' },
  dutySubtitle: {
    en: 'Nights, Sundays and holidays · aponet.de',
    de: 'Nachts, sonn- und feiertags · aponet.de',
  },
});
