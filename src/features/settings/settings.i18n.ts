import { defineStrings } from '@/i18n/i18n';

export const settingsStrings = defineStrings('settings', {
  language: { en: 'Language', de: 'Sprache' },
  theme: { en: 'Theme', de: 'Design' },
  system: { en: 'System', de: 'System' },
  light: { en: 'Light', de: 'Hell' },
  dark: { en: 'Dark', de: 'Dunkel' },
  clearFailed: {
    en: 'Your data could not be deleted. Please try again.',
    de: 'Deine Daten konnten nicht gelöscht werden. Versuch es noch einmal.',
  },
});
