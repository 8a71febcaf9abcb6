category: historic_place
subcategory: memorial
district: lichtenberg
lat: 52.48618
lng: 13.54031
address: Zwieseler Straße 4, 10318 Berlin
openingHours: Tu-Su 10:00-18:00
tags: [free, indoor]
images: [karlshorst-museum.svg]
sourceName: Museum Berlin-Karlshorst
sourceUrl: https://www.museum-karlshorst.de/
publishedAt: 2027-01-10
