import type { Language } from '../../src/lib/languages.ts';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './clock.ts';

export type SampleDisruption = {
  kind: 'acute' | 'planned' | 'lift';
  lineNames: string[];
  stopIds: string[];
  /** Both count from the start of the current hour or day, so a sample never expires. */
  minutesSinceStart: number;
  minutesUntilEnd?: number;
} & Record<Language, { head: string; text: string }>;

/** Invented, model-written notices. */
export const SAMPLE_DISRUPTIONS: SampleDisruption[] = [
  {
    kind: 'acute',
    lineNames: ['S3', 'S5', 'S7'],
    stopIds: ['900003102', '900003103'],
    minutesSinceStart: 35,
    minutesUntilEnd: 3 * MINUTES_PER_HOUR,
    en: {
      head: 'Signal fault at Bellevue',
      text: 'Trains run at reduced speed between Bellevue and Tiergarten.<br>Expect delays and some cancellations.',
    },
    de: {
      head: 'Signalstörung in Bellevue',
      text: 'Zwischen Bellevue und Tiergarten fahren die Züge langsamer.<br>Es kommt zu Verspätungen und einzelnen Ausfällen.',
    },
  },
  {
    kind: 'acute',
    lineNames: ['U8'],
    stopIds: ['900078101'],
    minutesSinceStart: 10,
    minutesUntilEnd: 2 * MINUTES_PER_HOUR,
    en: {
      head: 'Irregular service on the U8',
      text: 'After a train broke down at Hermannplatz, there are gaps in the service in both directions.',
    },
    de: {
      head: 'Unregelmäßiger Verkehr auf der U8',
      text: 'Nach einem Zugschaden am Hermannplatz kommt es in beiden Richtungen zu längeren Wartezeiten.',
    },
  },
  {
    kind: 'acute',
    lineNames: ['M29'],
    stopIds: ['900056101'],
    minutesSinceStart: MINUTES_PER_HOUR,
    minutesUntilEnd: 4 * MINUTES_PER_HOUR,
    en: {
      head: 'Demonstration at Wittenbergplatz',
      text: 'Buses may be held up on Tauentzienstraße. The U-Bahn is not affected.',
    },
    de: {
      head: 'Demonstration am Wittenbergplatz',
      text: 'Auf der Tauentzienstraße können sich die Busse verspäten. Die U-Bahn ist nicht betroffen.',
    },
  },
  {
    kind: 'planned',
    lineNames: ['U6'],
    stopIds: ['900086102', '900089301'],
    minutesSinceStart: 40 * MINUTES_PER_DAY,
    en: {
      head: 'Replacement buses to Alt-Tegel',
      text: 'While the embankment is rebuilt, buses replace trains between Kurt-Schumacher-Platz and Alt-Tegel.<br>Allow 10 minutes more.',
    },
    de: {
      head: 'Ersatzverkehr nach Alt-Tegel',
      text: 'Wegen der Sanierung des Bahndamms fahren zwischen Kurt-Schumacher-Platz und Alt-Tegel Busse statt Bahnen.<br>Bitte planen Sie 10 Minuten mehr ein.',
    },
  },
  {
    kind: 'planned',
    lineNames: ['U2'],
    stopIds: ['900110005', '900100016'],
    minutesSinceStart: 3 * MINUTES_PER_DAY,
    minutesUntilEnd: 12 * MINUTES_PER_DAY,
    en: {
      head: 'Platform works at Senefelderplatz',
      text: 'Shorter trains are in use. Replacement buses also run Senefelderplatz &#60;&#62; Alexanderplatz.',
    },
    de: {
      head: 'Bahnsteigarbeiten am Senefelderplatz',
      text: 'Es fahren kürzere Züge. Zusätzlich gibt es Ersatzverkehr Senefelderplatz &#60;&#62; Alexanderplatz.',
    },
  },
  {
    kind: 'lift',
    lineNames: ['U1', 'U3'],
    stopIds: ['900013102'],
    minutesSinceStart: 2 * MINUTES_PER_DAY,
    minutesUntilEnd: 3 * MINUTES_PER_DAY,
    en: {
      head: 'Lift out of service at Kottbusser Tor',
      text: 'The lift to the U1 and U3 platforms is being repaired. Prinzenstraße has step-free access.',
    },
    de: {
      head: 'Aufzug am Kottbusser Tor außer Betrieb',
      text: 'Der Aufzug zu den Bahnsteigen der U1 und U3 wird repariert. Der Bahnhof Prinzenstraße ist stufenlos erreichbar.',
    },
  },
  {
    kind: 'lift',
    lineNames: ['S41', 'S42'],
    stopIds: ['900110001'],
    minutesSinceStart: MINUTES_PER_DAY,
    minutesUntilEnd: 6 * MINUTES_PER_DAY,
    en: {
      head: 'Lift out of service at Schönhauser Allee',
      text: 'The lift to the S-Bahn platform is being replaced. Gesundbrunnen has step-free access.',
    },
    de: {
      head: 'Aufzug an der Schönhauser Allee außer Betrieb',
      text: 'Der Aufzug zum S-Bahnsteig wird erneuert. Der Bahnhof Gesundbrunnen ist stufenlos erreichbar.',
    },
  },
];
