category: historic_place
subcategory: landmark
district: mitte
lat: 52.51861
lng: 13.40833
address: Rathausstraße 15, 10178 Berlin
tags: [free, outdoor]
images: [red-town-hall.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q155210
publishedAt: 2027-01-10
