category: neighbourhood
subcategory: inner_city
district: pankow
lat: 52.5362
lng: 13.4172
address: Kollwitzplatz, 10435 Berlin
tags: [free, outdoor, family]
images: [water-tower.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q872494
publishedAt: 2027-01-10
