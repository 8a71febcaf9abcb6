category: history
era: beginnings
year: 1559
endYear: 1594
linkedPlaceIds: [spandau-citadel]
images: [spandau-citadel.svg]
sourceName: Preußen-Chronik
sourceUrl: https://preussenchronik.de/schauplatz_jsp/key=schauplatz_zitadelle.html
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q206211
publishedAt: 2027-01-10
