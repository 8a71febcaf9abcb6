category: history
era: reunification
year: 1990
linkedPlaceIds: [east-side-gallery, oberbaum-bridge]
images: [berlin-wall.svg, oberbaum-bridge.svg]
sourceName: East Side Gallery Exhibition
sourceUrl: https://www.eastsidegalleryexhibition.com/
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q313746
publishedAt: 2027-01-10
