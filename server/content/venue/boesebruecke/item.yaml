category: historic_place
subcategory: wall_site
district: pankow
lat: 52.55472
lng: 13.39861
address: Bornholmer Straße, 10439 Berlin
openingHours: 24/7
tags: [free, outdoor]
images: [boesebruecke.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q895863
publishedAt: 2027-01-10
