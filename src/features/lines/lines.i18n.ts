import { defineStrings } from '@/i18n/i18n';

export const lineStrings = defineStrings('lines', {
  suburban: { en: 'S-Bahn', de: 'S-Bahn' },
  subway: { en: 'U-Bahn', de: 'U-Bahn' },
  tram: { en: 'Tram', de: 'Tram' },
  bus: { en: 'Bus', de: 'Bus' },
  regional: { en: 'Regional', de: 'Regionalzug' },
  ferry: { en: 'Ferry', de: 'Fähre' },
  replacementBus: { en: 'Replacement bus', de: 'Ersatzbus' },
  clockwise: { en: 'clockwise', de: 'im Uhrzeigersinn' },
  anticlockwise: { en: 'anticlockwise', de: 'gegen den Uhrzeigersinn' },
  towards: { en: '{{line}} to {{direction}}', de: '{{line}} Richtung {{direction}}' },
  lineInfo: { en: 'About line {{line}}', de: 'Infos zur Linie {{line}}' },
  line: { en: 'Line {{line}}', de: 'Linie {{line}}' },
  operator: { en: 'Operator: {{operator}}', de: 'Betreiber: {{operator}}' },
  remarks: { en: 'Current notices', de: 'Aktuelle Meldungen' },
  noRemarks: {
    en: 'No disruptions are reported for this line.',
    de: 'Für diese Linie sind keine Störungen gemeldet.',
  },
  stops: { en: 'Stops', de: 'Halte' },
  showEarlier_one: { en: 'Show 1 earlier stop', de: '1 früheren Halt zeigen' },
  showEarlier_other: { en: 'Show {{count}} earlier stops', de: '{{count}} frühere Halte zeigen' },
  yourStop: { en: 'Your stop', de: 'Dein Halt' },
  passed: { en: 'passed', de: 'bereits passiert' },
  routeMap: { en: 'Map of the route', de: 'Karte der Strecke' },
  tripEndedTitle: { en: 'This trip is no longer shown', de: 'Diese Fahrt ist nicht mehr abrufbar' },
  tripEndedMessage: {
    en: 'Go back to pick a current departure.',
    de: 'Geh zurück und wähle eine aktuelle Abfahrt.',
  },
});
