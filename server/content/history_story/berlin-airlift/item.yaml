category: history
era: division
year: 1948
endYear: 1949
linkedPlaceIds: [airlift-memorial, tempelhofer-feld]
images: [airlift.svg]
sourceName: "KUED: The Candy Bomber"
sourceUrl: http://www.kued.org/the-candy-bomber-full
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q878229
publishedAt: 2027-01-10
