import { defineStrings } from '@/i18n/i18n';

export const aboutStrings = defineStrings('about', {
  title: { en: 'About', de: 'Über die App' },
  tagline: { en: 'Berlin in one app', de: 'Berlin in einer App' },
  version: { en: 'Version {{version}}', de: 'Version {{version}}' },
  independenceTitle: { en: 'An independent service', de: 'Ein unabhängiger Dienst' },
  independence: {
    en: 'Spreeline is not run or endorsed by the State of Berlin, VBB, BVG or the S-Bahn. Times, prices and opening hours change quickly, so check the official source before important decisions. In an emergency, call 112.',
    de: 'Spreeline wird weder vom Land Berlin noch von VBB, BVG oder der S-Bahn betrieben oder unterstützt. Zeiten, Preise und Öffnungszeiten ändern sich schnell. Prüfe deshalb vor wichtigen Entscheidungen die offizielle Quelle. Im Notfall wähle die 112.',
  },

  privacy: { en: 'Privacy', de: 'Datenschutz' },
  storageTitle: { en: 'Your things stay on this phone', de: 'Deine Sachen bleiben auf dem Handy' },
  storage: {
    en: 'Saved places, itineraries, favourites and settings are stored only here and, on an iPhone, in your own device backup. There is no account, no advertising and no analytics of ours.',
    de: 'Gemerkte Orte, Touren, Favoriten und Einstellungen liegen nur hier und beim iPhone in deinem eigenen Backup. Es gibt kein Konto, keine Werbung und keine Analyse durch uns.',
  },
  requestsTitle: { en: 'What our server receives', de: 'Was unser Server erhält' },
  requests: {
    en: 'Only what a request needs: your search, your language, and the stops or coordinates involved. It passes timetable requests on to VBB, and logs neither these details nor your IP address.',
    de: 'Nur was eine Anfrage braucht: deine Suche, deine Sprache und die Haltestellen oder Koordinaten. Fahrplananfragen gibt er an den VBB weiter. Weder diese Angaben noch deine IP-Adresse werden protokolliert.',
  },
  locationTitle: { en: 'Location is optional', de: 'Der Standort ist freiwillig' },
  location: {
    en: 'It is used only while the app is open, and is rounded to about ten metres before it is sent.',
    de: 'Er wird nur genutzt, solange die App geöffnet ist, und vor dem Senden auf etwa zehn Meter gerundet.',
  },
  mapsTitle: { en: 'Maps come from Google', de: 'Die Karten kommen von Google' },
  maps: {
    en: 'When a screen shows a map, Google receives your IP address and the area you are viewing. Its map software also sends diagnostics, details of your device and a pseudonymous identifier.',
    de: 'Sobald eine Karte zu sehen ist, erhält Google deine IP-Adresse und den Kartenausschnitt. Die Kartensoftware sendet außerdem Diagnosedaten, Angaben zum Gerät und eine pseudonyme Kennung.',
  },

  credits: { en: 'Data and credits', de: 'Daten und Quellen' },
  vbb: {
    en: 'VBB Verkehrsverbund Berlin-Brandenburg',
    de: 'VBB Verkehrsverbund Berlin-Brandenburg',
  },
  vbbUse: { en: 'Stops, timetables and live data', de: 'Haltestellen, Fahrpläne und Live-Daten' },
  osm: { en: '© OpenStreetMap contributors', de: '© OpenStreetMap-Mitwirkende' },
  osmUse: {
    en: 'Places and addresses, under the Open Database License',
    de: 'Orte und Adressen, unter der Open Database License',
  },
  press: { en: 'Berlin’s press offices', de: 'Berliner Pressestellen' },
  pressUse: {
    en: 'News from the districts, the Senate and the police',
    de: 'Meldungen der Bezirke, des Senats und der Polizei',
  },
  festivals: { en: 'Berlin’s festival list', de: 'Berliner Straßen- und Volksfeste' },
  festivalsUse: {
    en: 'Senate Department for Economics, Energy and Public Enterprises, CC BY',
    de: 'Senatsverwaltung für Wirtschaft, Energie und Betriebe, CC BY',
  },
  google: { en: 'Google Maps', de: 'Google Maps' },
  googleUse: { en: 'The map, under Google’s terms', de: 'Die Karte, nach Googles Bedingungen' },
  modelNote: {
    en: 'The starter guide’s texts are model-written and its posters model-drawn: an AI model made them, and they can contain mistakes.',
    de: 'Die Texte und Plakate, mit denen der Guide startet, hat ein KI-Modell geschrieben und gezeichnet. Sie können Fehler enthalten.',
  },

  licences: { en: 'Licences', de: 'Lizenzen' },
});
