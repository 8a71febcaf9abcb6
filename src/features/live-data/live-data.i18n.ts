import { defineStrings } from '@/i18n/i18n';

export const liveDataStrings = defineStrings('liveData', {
  unavailable: { en: 'Live data unavailable', de: 'Keine Live-Daten' },
  offline: {
    en: 'You are offline. Live times come back as soon as you reconnect.',
    de: 'Du bist offline. Sobald du wieder Netz hast, geht es weiter.',
  },
  busy: {
    en: 'The timetable service is very busy. Please try again in a few minutes.',
    de: 'Die Fahrplanauskunft ist gerade überlastet. Versuch es in ein paar Minuten noch einmal.',
  },
  failed: {
    en: 'The timetable service is not answering. Please try again in a moment.',
    de: 'Die Fahrplanauskunft antwortet nicht. Versuch es gleich noch einmal.',
  },
  statusLive: { en: 'Live · updated {{time}}', de: 'Live · Stand {{time}}' },
  statusLoading: { en: 'Updating…', de: 'Wird aktualisiert …' },
  statusOffline: { en: 'No connection', de: 'Keine Verbindung' },
  statusFailed: { en: 'Not live', de: 'Nicht live' },
  shortCredit: { en: 'Data: {{sourceName}}', de: 'Daten: {{sourceName}}' },
  credit: { en: 'Data: {{sourceName}}.', de: 'Daten: {{sourceName}}.' },

  cancelled: { en: 'Cancelled', de: 'Fällt aus' },
  scheduled: { en: 'Scheduled', de: 'Laut Plan' },
  late: { en: '+{{count}} min', de: '+{{count}} Min.' },
  early: { en: '{{count}} min early', de: '{{count}} Min. früher' },
  spokenLate_one: { en: '1 minute late', de: '1 Minute später' },
  spokenLate_other: { en: '{{count}} minutes late', de: '{{count}} Minuten später' },
  platform: { en: 'Platform {{platform}}', de: 'Gleis {{platform}}' },
  stand: { en: 'Stop {{platform}}', de: 'Steig {{platform}}' },
  insteadOf: { en: '{{platform}}, not {{planned}}', de: '{{platform}} statt {{planned}}' },
});
