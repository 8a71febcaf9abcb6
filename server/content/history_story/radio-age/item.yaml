category: history
era: weimar
year: 1926
linkedPlaceIds: [funkturm]
images: [radio-tower.svg]
sourceName: Edition Luisenstadt
sourceUrl: http://www.luise-berlin.de/bms/bmstxt96/9609nove.htm
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q699724
publishedAt: 2027-01-10
