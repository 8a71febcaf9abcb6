category: sports_outdoor
subcategory: park
district: friedrichshain-kreuzberg
lat: 52.52667
lng: 13.43389
address: Am Friedrichshain, 10249 Berlin
openingHours: 24/7
tags: [free, outdoor, family]
images: [hilltop-view.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q648023
publishedAt: 2027-01-10
