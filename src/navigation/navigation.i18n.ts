import { defineStrings } from '@/i18n/i18n';

export const navigationStrings = defineStrings('navigation', {
  Explore: { en: 'Explore', de: 'Entdecken' },
  Transport: { en: 'Transport', de: 'Verkehr' },
  News: { en: 'News', de: 'News' },
  Map: { en: 'Map', de: 'Karte' },
  More: { en: 'More', de: 'Mehr' },
});
