import { defineStrings } from '@/i18n/i18n';

export const departureStrings = defineStrings('departures', {
  now: { en: 'now', de: 'jetzt' },
  spokenCountdown_one: { en: 'in 1 minute', de: 'in 1 Minute' },
  spokenCountdown_other: { en: 'in {{count}} minutes', de: 'in {{count}} Minuten' },
  fromStop: { en: 'From {{stop}}', de: 'Ab {{stop}}' },
  tooSoon: { en: 'Too soon to walk there', de: 'Zu Fuß nicht mehr zu schaffen' },
  low: { en: 'Quiet', de: 'Wenig los' },
  medium: { en: 'Busy', de: 'Gut besetzt' },
  high: { en: 'Crowded', de: 'Sehr voll' },
  line: { en: 'Line', de: 'Linie' },
  allLines: { en: 'All lines', de: 'Alle Linien' },
  hidden_one: { en: '1 departure hidden by filters', de: '1 Abfahrt ausgeblendet' },
  hidden_other: {
    en: '{{count}} departures hidden by filters',
    de: '{{count}} Abfahrten ausgeblendet',
  },
  showAll: { en: 'Show all', de: 'Alle zeigen' },
  noMatchTitle: { en: 'No matching departures', de: 'Keine passende Abfahrt' },
  emptyTitle: { en: 'No departures in the next hour', de: 'Keine Abfahrt in der nächsten Stunde' },
  emptyMessage: {
    en: 'Plan a journey to find the next service from here or from a stop nearby.',
    de: 'Plane eine Fahrt, um die nächste Verbindung von hier oder aus der Umgebung zu finden.',
  },
  unknownStopTitle: {
    en: 'This stop no longer exists',
    de: 'Diese Haltestelle gibt es nicht mehr',
  },
  planFromHere: { en: 'Plan a journey from here', de: 'Fahrt von hier planen' },
  openBoard: { en: 'All departures at {{name}}', de: 'Alle Abfahrten: {{name}}' },
  goHome: { en: 'Go home', de: 'Nach Hause' },
  setHome: { en: 'Set home', de: 'Zuhause' },
  setHomeSpoken: { en: 'Set home', de: 'Zuhause festlegen' },
  findStop: { en: 'Find your stop', de: 'Finde deine Haltestelle' },
  findStopHint: {
    en: 'Star it to see its departures here.',
    de: 'Als Favorit zeigt sie hier ihre Abfahrten.',
  },
});
