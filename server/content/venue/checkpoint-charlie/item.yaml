category: historic_place
subcategory: wall_site
district: friedrichshain-kreuzberg
lat: 52.5075
lng: 13.39028
address: Friedrichstraße 43–45, 10969 Berlin
openingHours: 24/7
tags: [free, outdoor]
images: [checkpoint-charlie.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q68689
publishedAt: 2027-01-10
