category: historic_place
subcategory: landmark
district: friedrichshain-kreuzberg
lat: 52.50083
lng: 13.44167
address: Schlesisches Tor, 10997 Berlin
tags: [outdoor]
images: [elevated-railway.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q602282
publishedAt: 2027-01-10
