import { defineStrings } from '@/i18n/i18n';

/** Each era has a name, a short name for its chip, and an introduction. */
export const eraStrings = defineStrings('eras', {
  beginnings: { en: 'Beginnings', de: 'Die Anfänge' },
  beginnings_short: { en: 'Beginnings', de: 'Anfänge' },
  beginnings_intro: {
    en: 'Two trading towns at a crossing of the Spree grow into the seat of Brandenburg’s rulers.',
    de: 'Aus zwei Handelsstädten an einem Spreeübergang wird der Sitz der Herrscher von Brandenburg.',
  },
  prussia_empire: { en: 'Prussia and empire', de: 'Preußen und Kaiserreich' },
  prussia_empire_short: { en: 'Prussia', de: 'Preußen' },
  prussia_empire_intro: {
    en: 'Kings build a capital, and factories and railways turn it into a city of two million.',
    de: 'Könige bauen eine Hauptstadt, Fabriken und Eisenbahnen machen sie zur Millionenstadt.',
  },
  weimar: { en: 'Weimar Republic', de: 'Weimarer Republik' },
  weimar_short: { en: 'Weimar', de: 'Weimar' },
  weimar_intro: {
    en: 'Germany’s first democracy: fourteen years of invention, hardship and unrest.',
    de: 'Die erste deutsche Demokratie: vierzehn Jahre voller Aufbruch, Not und Unruhe.',
  },
  nazi_era: { en: 'Nazi era and war', de: 'NS-Zeit und Krieg' },
  nazi_era_short: { en: 'Nazi era', de: 'NS-Zeit' },
  nazi_era_intro: {
    en: 'Persecution, war and the Holocaust are directed from Berlin. Few resist. The city ends in ruins.',
    de: 'Von Berlin aus werden Verfolgung, Krieg und Holocaust gelenkt. Nur wenige widersetzen sich. Am Ende liegt die Stadt in Trümmern.',
  },
  division: { en: 'Division', de: 'Teilung' },
  division_short: { en: 'Division', de: 'Teilung' },
  division_intro: {
    en: 'Four sectors, two cities and, for 28 years, a wall between them.',
    de: 'Vier Sektoren, zwei Städte und 28 Jahre lang eine Mauer dazwischen.',
  },
  reunification: { en: 'Reunification', de: 'Wende und Einheit' },
  reunification_short: { en: 'Reunification', de: 'Einheit' },
  reunification_intro: {
    en: 'The border opens overnight, and artists, clubs and cranes move into the gaps.',
    de: 'Über Nacht ist die Grenze offen, und Kunst, Clubs und Kräne füllen die Lücken.',
  },
  today: { en: 'Today', de: 'Gegenwart' },
  today_short: { en: 'Today', de: 'Heute' },
  today_intro: {
    en: 'A growing capital argues over what to remember, what to build and what to leave empty.',
    de: 'Eine wachsende Hauptstadt streitet darüber, woran sie erinnert, was sie baut und was frei bleibt.',
  },
});
