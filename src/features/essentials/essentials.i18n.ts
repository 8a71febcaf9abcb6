import { defineStrings } from '@/i18n/i18n';

export const essentialsStrings = defineStrings('essentials', {
  title: { en: 'City Essentials', de: 'Gut zu wissen' },
  emergency: { en: 'In an emergency', de: 'Im Notfall' },
  ambulance: { en: 'Ambulance and fire brigade', de: 'Rettungsdienst und Feuerwehr' },
  police: { en: 'Police', de: 'Polizei' },
  doctor: { en: 'Doctor on call', de: 'Ärztlicher Bereitschaftsdienst' },
  call: { en: 'Call {{number}}, {{service}}', de: '{{number}} anrufen, {{service}}' },
  guides: { en: 'Practical guides', de: 'Praktische Tipps' },
  emptyTitle: { en: 'No guides yet', de: 'Noch keine Tipps' },
  emptyMessage: {
    en: 'Pull down to check for new ones.',
    de: 'Zieh nach unten, um nach neuen zu suchen.',
  },
});
