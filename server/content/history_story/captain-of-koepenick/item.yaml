category: history
era: prussia_empire
year: 1906
linkedPlaceIds: [koepenick-town-hall]
images: [koepenick-town-hall.svg]
sourceName: "Wikisource: Hugo Friedländer (1910)"
sourceUrl: https://de.wikisource.org/wiki/Seite:Friedlaender-Interessante_Kriminal-Prozesse-Band_1_(1910).djvu/144
sources:
  - name: Legal Tribune Online
    url: https://lto.de/recht/hintergruende/h/rechtsgeschichte-historischer-kassenraub-hauptmann-von-koepenick/print.html
publishedAt: 2027-01-10
