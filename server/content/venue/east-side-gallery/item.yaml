category: historic_place
subcategory: wall_site
district: friedrichshain-kreuzberg
lat: 52.50306
lng: 13.44472
address: Mühlenstraße, 10243 Berlin
openingHours: 24/7
tags: [free, outdoor]
images: [berlin-wall.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q313746
publishedAt: 2027-01-10
