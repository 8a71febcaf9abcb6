import { defineStrings } from './i18n';

export const commonStrings = defineStrings('common', {
  all: { en: 'All', de: 'Alle' },
  back: { en: 'Back', de: 'Zurück' },
  cancel: { en: 'Cancel', de: 'Abbrechen' },
  clearText: { en: 'Clear text', de: 'Eingabe löschen' },
  close: { en: 'Close', de: 'Schließen' },
  directions: { en: 'Directions', de: 'Route' },
  done: { en: 'Done', de: 'Fertig' },
  edit: { en: 'Edit', de: 'Bearbeiten' },
  loading: { en: 'Loading', de: 'Wird geladen' },
  moveDown: { en: 'Move down', de: 'Nach unten' },
  moveUp: { en: 'Move up', de: 'Nach oben' },
  remove: { en: 'Remove', de: 'Entfernen' },
  reorder: { en: 'Reorder {{name}}', de: '{{name}} verschieben' },
  resetFilters: { en: 'Reset filters', de: 'Filter zurücksetzen' },
  retry: { en: 'Retry', de: 'Erneut versuchen' },
  save: { en: 'Save', de: 'Merken' },
  share: { en: 'Share', de: 'Teilen' },
  today: { en: 'Today', de: 'Heute' },
  tomorrow: { en: 'Tomorrow', de: 'Morgen' },
  undo: { en: 'Undo', de: 'Rückgängig' },
  saveFailed: {
    en: 'That could not be saved. Please try again.',
    de: 'Das konnte nicht gespeichert werden. Versuch es noch einmal.',
  },
  linkFailed: {
    en: 'That link could not be opened.',
    de: 'Der Link lässt sich nicht öffnen.',
  },
  shareFailed: {
    en: 'Sharing is not available right now.',
    de: 'Teilen ist gerade nicht möglich.',
  },
  officialSourceNote: {
    en: 'Spreeline is an independent service. Check the official source before important decisions.',
    de: 'Spreeline ist ein unabhängiger Dienst. Prüfe vor wichtigen Entscheidungen die offizielle Quelle.',
  },
  berlinTimeNote: {
    en: 'All times are Berlin time.',
    de: 'Alle Zeiten sind Berliner Zeit.',
  },
  crashTitle: { en: 'Something went wrong', de: 'Etwas ist schiefgelaufen' },
  crashMessage: {
    en: 'Your saved places and itineraries are safe. Please try again.',
    de: 'Deine gemerkten Orte und Touren sind sicher. Versuch es noch einmal.',
  },
});
