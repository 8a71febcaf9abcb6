category: historic_place
subcategory: memorial
district: mitte
lat: 52.51652
lng: 13.39394
address: Bebelplatz, 10117 Berlin
openingHours: 24/7
tags: [free, outdoor]
images: [empty-library.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q18191705
publishedAt: 2027-01-10
