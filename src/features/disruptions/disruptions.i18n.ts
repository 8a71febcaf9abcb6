import { defineStrings } from '@/i18n/i18n';

export const disruptionStrings = defineStrings('disruptions', {
  title: { en: 'Disruptions', de: 'Störungen' },
  count_one: { en: '1 disruption', de: '1 Störung' },
  count_other: { en: '{{count}} disruptions', de: '{{count}} Störungen' },
  none: { en: 'No disruptions reported', de: 'Keine Störungen gemeldet' },
  noneAcute: { en: 'No disruptions right now', de: 'Keine aktuellen Störungen' },
  worksAndLifts_one: {
    en: '1 notice on works or lifts',
    de: '1 Meldung zu Bauarbeiten oder Aufzügen',
  },
  worksAndLifts_other: {
    en: '{{count}} notices on works and lifts',
    de: '{{count}} Meldungen zu Bauarbeiten und Aufzügen',
  },
  onYourLines: { en: '{{count}} on your lines', de: '{{count}} auf deinen Linien' },
  noneOnYourLines: { en: 'None on your lines', de: 'Keine auf deinen Linien' },
  acrossNetwork: { en: 'Across the network', de: 'Im ganzen Netz' },
  acute: { en: 'Right now', de: 'Aktuell' },
  planned: { en: 'Planned works', de: 'Bauarbeiten' },
  lift: { en: 'Lifts', de: 'Aufzüge' },
  yourLines: { en: 'Your lines', de: 'Deine Linien' },
  otherLines: { en: 'Other lines', de: 'Weitere Linien' },
  allLines: { en: 'By line', de: 'Nach Linie' },
  withoutLine: { en: 'Stations and network', de: 'Bahnhöfe und Netz' },
  emptyMessage: {
    en: 'Nothing of this kind is reported at the moment. Pull down to check again.',
    de: 'Dazu liegt gerade keine Meldung vor. Zieh nach unten, um neu zu laden.',
  },
  openEnded: { en: 'Until further notice', de: 'Bis auf Weiteres' },
  until: { en: 'Until {{end}}', de: 'Bis {{end}}' },
  since: { en: 'Since {{start}}, until further notice', de: 'Seit {{start}}, bis auf Weiteres' },
  from: { en: 'From {{start}}, until further notice', de: 'Ab {{start}}, bis auf Weiteres' },
  operatorCredit: {
    en: 'These notices come from the operator (data: {{sourceName}}).',
    de: 'Diese Meldungen stammen vom Verkehrsunternehmen (Daten: {{sourceName}}).',
  },
});
