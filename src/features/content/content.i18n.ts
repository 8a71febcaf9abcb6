import { defineStrings } from '@/i18n/i18n';

export const contentStrings = defineStrings('content', {
  upToDate: { en: 'Up to date', de: 'Alles aktuell' },
  offlineBar: {
    en: 'Offline – last updated {{time}}',
    de: 'Offline – zuletzt aktualisiert {{time}}',
  },
  notDownloadedTitle: { en: 'Not downloaded yet', de: 'Noch nicht geladen' },
  notDownloadedMessage: {
    en: 'Connect to the internet once. After that the guide works offline.',
    de: 'Geh einmal online. Danach funktioniert der Guide auch ohne Netz.',
  },
  missingTitle: { en: 'No longer available', de: 'Nicht mehr verfügbar' },
  missingMessage: {
    en: 'This item has been removed from the guide.',
    de: 'Dieser Eintrag wurde aus dem Guide entfernt.',
  },
  // The label is in the item's language, whichever language the app is in.
  onlyIn_en: { en: 'Only in English', de: 'Only in English' },
  onlyIn_de: { en: 'Nur auf Deutsch', de: 'Nur auf Deutsch' },
  district: { en: 'District', de: 'Bezirk' },
  allDistricts: { en: 'All districts', de: 'Alle Bezirke' },
  source: { en: 'Source', de: 'Quelle' },
  sources: { en: 'Sources', de: 'Quellen' },
  map: { en: 'Map', de: 'Karte' },
  imageCredit: { en: 'Image: {{credit}}', de: 'Bild: {{credit}}' },
  imagePage: { en: '{{page}} of {{total}}', de: '{{page}} von {{total}}' },
  alwaysOpen: { en: 'Always open', de: 'Immer geöffnet' },
  open: { en: 'Open', de: 'Geöffnet' },
  openUntil: { en: 'until {{time}}', de: 'bis {{time}}' },
  closed: { en: 'Closed', de: 'Geschlossen' },
  opensAt: { en: '· opens {{time}}', de: '· öffnet {{time}}' },
  until: { en: 'Until {{date}}', de: 'Bis {{date}}' },
  ended: { en: 'Ended', de: 'Vorbei' },
});
