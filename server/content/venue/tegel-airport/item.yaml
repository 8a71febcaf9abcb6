category: historic_place
subcategory: landmark
district: reinickendorf
lat: 52.55972
lng: 13.28778
address: Flughafen Tegel, 13405 Berlin
tags: [outdoor]
images: [tegel-airport.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q9688
publishedAt: 2027-01-10
