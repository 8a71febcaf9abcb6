category: sports_outdoor
subcategory: lake
district: steglitz-zehlendorf
lat: 52.4407
lng: 13.2147
address: Am Schlachtensee, 14129 Berlin
openingHours: 24/7
tags: [free, outdoor, family]
images: [lake.svg]
sourceName: Badestellen Berlin
sourceUrl: https://www.badestellen.berlin.de
publishedAt: 2027-01-10
