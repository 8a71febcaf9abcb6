import { defineStrings } from '@/i18n/i18n';

export const savedPlacesStrings = defineStrings('savedPlaces', {
  save: { en: 'Save {{name}}', de: '{{name}} merken' },
  saved: { en: 'Saved', de: 'Gemerkt' },
  removed: { en: 'Removed from saved places', de: 'Aus den gemerkten Orten entfernt' },
});
