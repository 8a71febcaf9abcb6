import type { Tags } from '../../src/modules/places/import/read-elements.ts';
import type { PlaceCategory } from '../../src/modules/places/places-schemas.ts';

/** Names and hours are used in turn; an empty string leaves the tag out. */
type SampleProfile = { tags: Tags; countPerStreet: number; names: string[]; hours: string[] };

/** Sample data: every name is invented. */
export const SAMPLE_PROFILES: Record<PlaceCategory, SampleProfile> = {
  restaurant: {
    tags: { amenity: 'restaurant' },
    countPerStreet: 5,
    names: [
      'Trattoria Due Ponti',
      'Zum Spreekahn',
      'Anatolia Ocakbaşı',
      'Phở Lotusblatt',
      'Grüne Gabel',
      'Taverna Meltemi',
      'Curryhaus Safran',
      'Wirtshaus zur alten Laterne',
      'Ramen Kitsune',
      'La Sobremesa',
      'Pierogi & Co',
      'Brasserie Kastanie',
      'Mezze Zeder',
      'Pizzeria Vesuvietta',
      'Kiezkantine',
      'Sushi Hanami',
      'Tbilisi Stube',
      'Fischerhütte am Kanal',
      'Taquería Colibrí',
      'Knödelwerk',
      'Seoul Küche',
      'Suppenglück',
      'Abendbrot',
    ],
    hours: [
      'Mo-Su 12:00-23:00',
      'Tu-Su 17:00-23:30',
      'Mo-Su 11:00-02:00',
      '',
      'Mo-Fr 11:30-15:00,18:00-22:00; Sa 18:00-23:00',
      'Mo-Su 11:30-22:00',
    ],
  },
  cafe: {
    tags: { amenity: 'cafe' },
    countPerStreet: 3,
    names: [
      'Café Morgenlicht',
      'Bohne & Blatt',
      'Kaffeehaus Linde',
      'Milchschaum',
      'Rösterei Nordufer',
      'Zimt & Zucker',
      'Café Hinterhof',
      'Streuselglück',
      'Espressobar Piccolo',
      'Lesecafé Eselsohr',
      'Tante Frieda',
      'Filterfunk',
      'Konditorei Sahnehaube',
    ],
    hours: ['Mo-Su 08:00-19:00', 'Mo-Fr 07:30-17:00', 'Mo-Su 09:00-22:00', '', 'We-Su 10:00-18:00'],
  },
  supermarket: {
    tags: { shop: 'supermarket' },
    countPerStreet: 2,
    names: ['Kiezmarkt', 'Frischekorb', 'Bio Erntezeit', 'Sparfuchs', 'Markt Bosporus'],
    hours: ['Mo-Sa 07:00-22:00; PH off', 'Mo-Sa 08:00-20:00; PH off', 'Mo-Su 08:00-23:00'],
  },
  pharmacy: {
    tags: { amenity: 'pharmacy' },
    countPerStreet: 1,
    names: [
      'Apotheke am Turm',
      'Linden-Apotheke',
      'Kranich-Apotheke',
      'Spree-Apotheke',
      'Apotheke im Kiez',
      'Holunder-Apotheke',
      'Brücken-Apotheke',
    ],
    // The first pharmacy is the one next to the city centre, and opens on Sundays.
    hours: [
      'Mo-Su 07:00-23:00',
      'Mo-Fr 08:30-19:00; Sa 09:00-14:00; PH off',
      'Mo-Sa 09:00-20:00; PH off',
      '',
      'Mo-Fr 08:00-18:30; PH off',
      'Mo-Sa 08:00-21:00; PH off',
    ],
  },
  atm: {
    tags: { amenity: 'atm' },
    countPerStreet: 2,
    names: ['Spreebank', '', 'Havel-Kasse'],
    hours: ['24/7', '24/7', '', 'Mo-Su 06:00-22:00'],
  },
  toilet: {
    tags: { amenity: 'toilets' },
    countPerStreet: 1,
    names: ['', 'WC am Markt', ''],
    hours: ['24/7', 'Mo-Su 08:00-20:00', '', 'Mo-Su 06:00-22:00'],
  },
  petrol_station: {
    tags: { amenity: 'fuel' },
    countPerStreet: 1,
    names: ['Stadttank', 'Tankpunkt', 'Freie Tankstelle Ost'],
    hours: ['24/7', 'Mo-Su 06:00-22:00'],
  },
};
