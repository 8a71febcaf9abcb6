category: historic_place
subcategory: landmark
district: mitte
lat: 52.51627
lng: 13.37772
address: Pariser Platz, 10117 Berlin
openingHours: 24/7
tags: [free, outdoor, family]
images: [brandenburg-gate.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q82425
publishedAt: 2027-01-10
