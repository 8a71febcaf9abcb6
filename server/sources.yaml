# The sources of `npm run sources:import`. The fields are described in docs/news-sources.md.
# A name is shown to readers. An id ties a source to its items: do not change it.

- id: mitte
  name: Bezirksamt Mitte
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Bezirksamt Mitte
  lang: de
  district: mitte

- id: friedrichshain-kreuzberg
  name: Bezirksamt Friedrichshain-Kreuzberg
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Bezirksamt Friedrichshain-Kreuzberg
  lang: de
  district: friedrichshain-kreuzberg

- id: pankow
  name: Bezirksamt Pankow
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Bezirksamt Pankow
  lang: de
  district: pankow

- id: charlottenburg-wilmersdorf
  name: Bezirksamt Charlottenburg-Wilmersdorf
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Bezirksamt Charlottenburg-Wilmersdorf
  lang: de
  district: charlottenburg-wilmersdorf

- id: spandau
  name: Bezirksamt Spandau
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Bezirksamt Spandau
  lang: de
  district: spandau

- id: steglitz-zehlendorf
  name: Bezirksamt Steglitz-Zehlendorf
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Bezirksamt Steglitz-Zehlendorf
  lang: de
  district: steglitz-zehlendorf

- id: tempelhof-schoeneberg
  name: Bezirksamt Tempelhof-Schöneberg
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Bezirksamt Tempelhof-Schöneberg
  lang: de
  district: tempelhof-schoeneberg

- id: neukoelln
  name: Bezirksamt Neukölln
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Bezirksamt Neukölln
  lang: de
  district: neukoelln

- id: treptow-koepenick
  name: Bezirksamt Treptow-Köpenick
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Bezirksamt Treptow-Köpenick
  lang: de
  district: treptow-koepenick

- id: marzahn-hellersdorf
  name: Bezirksamt Marzahn-Hellersdorf
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Bezirksamt Marzahn-Hellersdorf
  lang: de
  district: marzahn-hellersdorf

- id: lichtenberg
  name: Bezirksamt Lichtenberg
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Bezirksamt Lichtenberg
  lang: de
  district: lichtenberg

- id: reinickendorf
  name: Bezirksamt Reinickendorf
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Bezirksamt Reinickendorf
  lang: de
  district: reinickendorf

- id: police
  name: Polizei Berlin
  format: rss
  url: https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Polizei Berlin
  lang: de
  category: public_safety

# The press office and the departments. Update the names when a new Senate renames them.
- id: senate
  name: Senat von Berlin
  format: rss
  url:
    "https://www.berlin.de/presse/pressemitteilungen/index/feed?institutions[]=Presse- und Informationsamt des Landes Berlin\
    &institutions[]=Senatsverwaltung für Arbeit, Soziales, Gleichstellung, Integration, Vielfalt und Antidiskriminierung\
    &institutions[]=Senatsverwaltung für Bildung, Jugend und Familie\
    &institutions[]=Senatsverwaltung für Finanzen\
    &institutions[]=Senatsverwaltung für Inneres und Sport\
    &institutions[]=Senatsverwaltung für Justiz und Verbraucherschutz\
    &institutions[]=Senatsverwaltung für Kultur und Gesellschaftlichen Zusammenhalt\
    &institutions[]=Senatsverwaltung für Mobilität, Verkehr, Klimaschutz und Umwelt\
    &institutions[]=Senatsverwaltung für Stadtentwicklung, Bauen und Wohnen\
    &institutions[]=Senatsverwaltung für Wirtschaft, Energie und Betriebe\
    &institutions[]=Senatsverwaltung für Wissenschaft, Gesundheit und Pflege"
  lang: de

# The licence requires this credit.
- id: festivals
  name: Senatsverwaltung für Wirtschaft, Energie und Betriebe (CC BY)
  format: berlin_festivals
  url: https://www.berlin.de/sen/web/service/maerkte-feste/strassen-volksfeste/index.php/index/all.json?q=
  lang: de
