import { defineStrings } from '@/i18n/i18n';

export const exploreStrings = defineStrings('explore', {
  search: { en: 'Search places, events, stories', de: 'Orte, Events, Geschichten' },
  nearby: { en: 'Nearby', de: 'In der Nähe' },
  essentials: { en: 'Essentials', de: 'Gut zu wissen' },
  ideaCount_one: { en: '{{count}} idea', de: '{{count}} Idee' },
  ideaCount_other: { en: '{{count}} ideas', de: '{{count}} Ideen' },
  weekendTeaser: {
    en: 'Exhibitions, markets, films and plays',
    de: 'Ausstellungen, Märkte, Kino und Theater',
  },
  weekendLead: { en: 'Our tip: {{title}}', de: 'Unser Tipp: {{title}}' },
  rainyDay: { en: 'Rainy day with children', de: 'Regentag mit Kindern' },
  freeEntry: { en: 'Free entry', de: 'Eintritt frei' },
  seeAll: { en: 'See all', de: 'Alle' },
  itineraries: { en: 'Itineraries', de: 'Touren' },
  allItineraries: { en: 'All itineraries', de: 'Alle Touren' },
  itinerariesTeaser: { en: 'A day in the city, stop by stop', de: 'Ein Tag, Stopp für Stopp' },
  allStories: { en: 'All history stories', de: 'Alle Geschichten' },
  storyOfTheDay: { en: 'Story of the day', de: 'Geschichte des Tages' },
  categories: { en: 'Around the city', de: 'Quer durch die Stadt' },
  openNearby: { en: 'Open near you', de: 'Geöffnet in deiner Nähe' },
  openNow: { en: 'Open right now', de: 'Jetzt geöffnet' },
});
