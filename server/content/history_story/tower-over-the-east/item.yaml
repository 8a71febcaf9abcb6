category: history
era: division
year: 1965
endYear: 1969
linkedPlaceIds: [tv-tower, marienkirche]
images: [tv-tower.svg]
sourceName: Berliner Zeitung
sourceUrl: https://www.berliner-zeitung.de/vor-35-jahren-wurde-der-fernsehturm-am-alexanderplatz-eroeffnet-die-rache-des-papstes-schimmerte-hoch-ueber-ost-berlin-li.10175
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q151356
publishedAt: 2027-01-10
