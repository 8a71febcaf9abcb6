category: sports_outdoor
subcategory: park
district: neukoelln
lat: 52.4313
lng: 13.4133
address: Sangerhauser Weg 1, 12349 Berlin
tags: [outdoor, family]
images: [tulip-garden.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q565659
publishedAt: 2027-01-10
