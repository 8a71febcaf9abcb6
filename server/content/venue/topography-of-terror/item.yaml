category: historic_place
subcategory: memorial
district: friedrichshain-kreuzberg
lat: 52.50619
lng: 13.38434
address: Niederkirchnerstraße 8, 10963 Berlin
openingHours: Mo-Su 10:00-20:00
tags: [free, indoor, outdoor]
images: [topography-of-terror.svg]
sourceName: Stiftung Topographie des Terrors
sourceUrl: https://www.topographie.de/topographie-des-terrors/
publishedAt: 2027-01-10
