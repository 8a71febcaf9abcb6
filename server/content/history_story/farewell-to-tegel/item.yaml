category: history
era: today
year: 2020
linkedPlaceIds: [tegel-airport]
images: [tegel-airport.svg]
sourceName: SWR
sourceUrl: https://www.swr.de/swraktuell/flughafen-tegel-102.html
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q9688
publishedAt: 2027-01-10
