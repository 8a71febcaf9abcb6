category: sports_outdoor
subcategory: park
district: mitte
lat: 52.51667
lng: 13.36667
address: Straße des 17. Juni, 10557 Berlin
openingHours: 24/7
tags: [free, outdoor, family]
images: [victory-column.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q694020
publishedAt: 2027-01-10
