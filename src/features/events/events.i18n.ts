import { defineStrings } from '@/i18n/i18n';

export const eventsStrings = defineStrings('events', {
  upcoming: { en: 'Upcoming', de: 'Demnächst' },
  thisWeekend: { en: 'This weekend', de: 'Dieses Wochenende' },
  nextWeekend: { en: 'Next weekend', de: 'Nächstes Wochenende' },
  today: { en: 'Today', de: 'Heute' },
  tonight: { en: 'Tonight', de: 'Heute Abend' },
  pickDate: { en: 'Pick a date', de: 'Datum wählen' },
  otherDate: { en: 'Another date', de: 'Anderes Datum' },
  showDate: { en: 'Show {{date}}', de: '{{date}} anzeigen' },
  ongoing: { en: 'Exhibitions and more', de: 'Ausstellungen und mehr' },
  regular: { en: 'Week after week', de: 'Woche für Woche' },
  onNow: { en: 'On now', de: 'Jetzt' },
  allDay: { en: 'All day', de: 'Ganztägig' },
  from: { en: 'From {{time}}', de: 'Ab {{time}}' },
  until: { en: 'Until {{time}}', de: 'Bis {{time}}' },
  hoursUnconfirmed: { en: 'Hours not confirmed yet', de: 'Zeiten noch nicht bestätigt' },
});
