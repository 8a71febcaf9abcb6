import { defineStrings } from '@/i18n/i18n';

export const newsStrings = defineStrings('news', {
  title: { en: 'News', de: 'News' },
  cityWide: { en: 'All of Berlin', de: 'Ganz Berlin' },
  yesterday: { en: 'Yesterday', de: 'Gestern' },
  justNow: { en: 'Just now', de: 'Gerade eben' },
  minutesAgo: { en: '{{count}} min ago', de: 'vor {{count}} Min.' },
  hoursAgo: { en: '{{count}} h ago', de: 'vor {{count}} Std.' },
  read: { en: 'Read', de: 'Gelesen' },
  emptyTitle: { en: 'No news yet', de: 'Noch keine Meldungen' },
  emptyMessage: {
    en: 'Reports from the districts appear here as soon as they are published.',
    de: 'Meldungen aus den Bezirken erscheinen hier, sobald sie veröffentlicht sind.',
  },
  checkAgain: { en: 'Check again', de: 'Neu laden' },
  noMatchTitle: { en: 'Nothing on this yet', de: 'Dazu gibt es noch nichts' },
  noMatchMessage: {
    en: 'There is no recent news for this district and topic.',
    de: 'Für diesen Bezirk und dieses Thema gibt es gerade keine Meldungen.',
  },
  readOriginal: { en: 'Read original', de: 'Original lesen' },
  source: { en: 'Source: {{name}}', de: 'Quelle: {{name}}' },
  summaryNote: {
    en: 'This is a summary. The full report is on {{host}}.',
    de: 'Das ist eine Kurzfassung. Die ganze Meldung steht auf {{host}}.',
  },
  moreFromDistrict: { en: 'More from {{district}}', de: 'Mehr aus {{district}}' },
  moreFromCity: { en: 'More from across Berlin', de: 'Mehr aus ganz Berlin' },
});
