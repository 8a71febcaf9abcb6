category: historic_place
subcategory: landmark
district: mitte
lat: 52.51361
lng: 13.39278
address: Gendarmenmarkt, 10117 Berlin
openingHours: 24/7
tags: [free, outdoor]
images: [gendarmenmarkt.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q170103
publishedAt: 2027-01-10
