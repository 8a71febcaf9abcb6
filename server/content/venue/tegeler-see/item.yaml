category: sports_outdoor
subcategory: lake
district: reinickendorf
lat: 52.5878
lng: 13.2744
address: Greenwichpromenade, 13507 Berlin
openingHours: 24/7
tags: [free, outdoor, family]
images: [kayak.svg]
sourceName: Badestellen Berlin
sourceUrl: https://www.badestellen.berlin.de
publishedAt: 2027-01-10
