category: history
era: nazi_era
year: 1944
linkedPlaceIds: [german-resistance-memorial]
images: [bendlerblock.svg]
sourceName: Gedenkstätte Deutscher Widerstand
sourceUrl: https://www.gdw-berlin.de/
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q880798
publishedAt: 2027-01-10
