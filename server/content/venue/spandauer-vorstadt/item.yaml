category: neighbourhood
subcategory: inner_city
district: mitte
lat: 52.52556
lng: 13.39985
address: Große Hamburger Straße, 10115 Berlin
tags: [free, outdoor]
images: [courtyard.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q470667
publishedAt: 2027-01-10
