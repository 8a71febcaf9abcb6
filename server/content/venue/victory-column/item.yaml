category: historic_place
subcategory: landmark
district: mitte
lat: 52.51451
lng: 13.35011
address: Großer Stern, 10557 Berlin
tags: [outdoor]
images: [victory-column.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q154987
publishedAt: 2027-01-10
