category: historic_place
subcategory: memorial
district: mitte
lat: 52.51389
lng: 13.37889
address: Cora-Berliner-Straße 1, 10117 Berlin
openingHours: 24/7
tags: [free, outdoor]
images: [field-of-stelae.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q160700
publishedAt: 2027-01-10
