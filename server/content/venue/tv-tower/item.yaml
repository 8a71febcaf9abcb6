category: historic_place
subcategory: landmark
district: mitte
lat: 52.52083
lng: 13.40944
address: Panoramastraße 1a, 10178 Berlin
tags: [indoor, family]
images: [tv-tower.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q151356
publishedAt: 2027-01-10
