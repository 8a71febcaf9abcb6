category: historic_place
subcategory: landmark
district: treptow-koepenick
lat: 52.4457
lng: 13.5747
address: Alt-Köpenick 21, 12555 Berlin
tags: [free, outdoor]
images: [koepenick-town-hall.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q1273780
publishedAt: 2027-01-10
