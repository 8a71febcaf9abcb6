import { defineStrings } from '@/i18n/i18n';

export const transportStrings = defineStrings('transport', {
  title: { en: 'Transport', de: 'Verkehr' },
});
