import { defineStrings } from '@/i18n/i18n';

export const locationStrings = defineStrings('location', {
  cityCentre: { en: 'Showing the city centre', de: 'Du siehst das Stadtzentrum' },
  noPermission: {
    en: 'Turn on location to see what is near you.',
    de: 'Aktiviere den Standort, um zu sehen, was in deiner Nähe ist.',
  },
  noSignal: {
    en: 'Your location could not be found. Check that location services are on.',
    de: 'Dein Standort wurde nicht gefunden. Prüfe, ob die Ortung eingeschaltet ist.',
  },
  approximate: {
    en: 'Your location is only approximate. Check that precise location is allowed.',
    de: 'Dein Standort ist nur ungefähr bekannt. Prüfe, ob der genaue Standort erlaubt ist.',
  },
  outsideCity: { en: 'You are outside Berlin.', de: 'Du bist außerhalb von Berlin.' },
  enable: { en: 'Enable location', de: 'Standort aktivieren' },
  openSettings: { en: 'Open settings', de: 'Einstellungen öffnen' },
  centreOnMe: { en: 'Centre on my location', de: 'Auf meinen Standort zentrieren' },
  yourLocation: { en: 'Your location', de: 'Dein Standort' },
});
