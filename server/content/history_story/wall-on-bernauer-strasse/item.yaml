category: history
era: division
year: 1961
linkedPlaceIds: [berlin-wall-memorial, palace-of-tears]
images: [wall-memorial.svg]
sourceName: Gedenkstätte Berliner Mauer
sourceUrl: https://www.berliner-mauer-gedenkstaette.de/
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q95517
publishedAt: 2027-01-10
