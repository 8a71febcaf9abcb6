category: history
era: nazi_era
year: 1945
linkedPlaceIds: [karlshorst-museum]
images: [karlshorst-museum.svg]
sourceName: Museum Berlin-Karlshorst
sourceUrl: https://www.museum-karlshorst.de/
sources:
  - name: Berlin-Chronik
    url: https://www.berlin-chronik.de/1332
publishedAt: 2027-01-10
