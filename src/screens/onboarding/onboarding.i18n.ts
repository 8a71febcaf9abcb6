import { defineStrings } from '@/i18n/i18n';

export const onboardingStrings = defineStrings('onboarding', {
  title: { en: 'Welcome to Berlin', de: 'Willkommen in Berlin' },
  introduction: {
    en: 'Live departures, news from your district and the best of the city. No account, no tracking.',
    de: 'Live-Abfahrten, Neues aus deinem Bezirk und das Beste der Stadt. Ohne Konto, ohne Tracking.',
  },
  locationTitle: { en: 'See what is near you', de: 'Sieh, was in deiner Nähe ist' },
  locationExplanation: {
    en: 'Your location finds stops and places around you. It is optional, and used only while the app is open.',
    de: 'Mit deinem Standort findest du Haltestellen und Orte um dich herum. Das ist freiwillig und gilt nur, solange die App geöffnet ist.',
  },
  allowLocation: { en: 'Allow location', de: 'Standort erlauben' },
  notNow: { en: 'Not now', de: 'Jetzt nicht' },
});
