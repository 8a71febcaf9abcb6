import type { Polyline } from '@/api/types';

/** The Wall through the inner city, from north to south-east, simplified to its main turns. */
export const WALL_POLYLINE: Polyline = [
  [52.5652, 13.3925], // Wollankstraße
  [52.559, 13.3972],
  [52.5547, 13.3985], // Bornholmer Straße
  [52.55, 13.3995], // Behmstraße
  [52.547, 13.4005], // Gleimstraße
  [52.5403, 13.4043], // Mauerpark, at Bernauer Straße
  [52.5377, 13.3962], // Brunnenstraße
  [52.5353, 13.3897], // Ackerstraße
  [52.5333, 13.3872], // Nordbahnhof
  [52.5403, 13.3797], // Gartenstraße, at Liesenstraße
  [52.5378, 13.3748], // Chausseestraße
  [52.5353, 13.3695], // Boyenstraße
  [52.5337, 13.3672], // Kieler Straße
  [52.5277, 13.3735], // Invalidenstraße
  [52.5228, 13.3735], // Humboldthafen
  [52.5215, 13.3768], // Spree
  [52.519, 13.3775], // Reichstag
  [52.5163, 13.3768], // Brandenburg Gate
  [52.5096, 13.3764], // Potsdamer Platz
  [52.5068, 13.3795], // Stresemannstraße
  [52.5075, 13.3902], // Checkpoint Charlie
  [52.5081, 13.3985], // Zimmerstraße
  [52.5093, 13.4003], // Kommandantenstraße
  [52.5078, 13.4045], // Alte Jakobstraße
  [52.5082, 13.4063], // Stallschreiberstraße
  [52.5052, 13.4113], // Heinrich-Heine-Straße
  [52.5042, 13.4145], // Luckauer Straße
  [52.504, 13.4172], // Waldemarstraße
  [52.5058, 13.419], // Engelbecken
  [52.5052, 13.4232], // Bethaniendamm
  [52.506, 13.427],
  [52.5087, 13.4293], // Schillingbrücke
  [52.5055, 13.4385], // East Side Gallery
  [52.5018, 13.4458], // Oberbaumbrücke
  [52.4983, 13.4523], // Osthafen
  [52.4947, 13.4455], // Flutgraben
  [52.4897, 13.4395], // Lohmühlenplatz
  [52.4873, 13.4445], // Harzer Straße
  [52.4885, 13.4465], // Bouchéstraße
  [52.483, 13.4565], // Heidelberger Straße
  [52.4855, 13.459], // Treptower Straße
];
