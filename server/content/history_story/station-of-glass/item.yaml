category: history
era: today
year: 2006
linkedPlaceIds: [hauptbahnhof]
images: [central-station.svg]
sourceName: Der Tagesspiegel
sourceUrl: http://www.tagesspiegel.de/berlin/kathedrale-mit-makel/780770.html
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q1097
publishedAt: 2027-01-10
