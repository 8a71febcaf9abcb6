import { defineStrings } from '@/i18n/i18n';

export const weekendStrings = defineStrings('weekend', {
  title: { en: 'Weekend', de: 'Wochenende' },
  picks: { en: 'Editors’ picks', de: 'Tipps der Redaktion' },
  morePicks: { en: 'More from the editors', de: 'Noch mehr Tipps' },
  culture: { en: 'Museums, cinemas and theatres', de: 'Museen, Kinos und Theater' },
  almostOver: { en: 'This weekend is almost over', de: 'Das Wochenende ist fast vorbei' },
  planAhead: { en: 'The next one is {{dates}}.', de: 'Das nächste ist vom {{dates}}.' },
  showNext: { en: 'See next weekend', de: 'Zum nächsten Wochenende' },
});
