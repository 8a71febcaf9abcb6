category: historic_place
subcategory: wall_site
district: steglitz-zehlendorf
lat: 52.41345
lng: 13.0908
address: Königstraße, 14109 Berlin
openingHours: 24/7
tags: [free, outdoor]
images: [glienicke-bridge.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q694708
publishedAt: 2027-01-10
