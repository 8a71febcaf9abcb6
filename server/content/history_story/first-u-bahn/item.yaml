category: history
era: prussia_empire
year: 1902
linkedPlaceIds: [schlesisches-tor-station, oberbaum-bridge]
images: [elevated-railway.svg, oberbaum-bridge.svg]
sourceName: Deutschlandmuseum
sourceUrl: https://deutschlandmuseum.de/geschichte/kalender/1902-02-15-deutschlands-erste-u-bahn
sources:
  - name: Edition Luisenstadt
    url: http://www.luise-berlin.de/bms/bmstxt96/9609gesd.htm
publishedAt: 2027-01-10
