category: sport
district: neukoelln
lat: 52.484
lng: 13.416
address: Volkspark Hasenheide, 10967 Berlin
openingHours: Sa 09:00-10:00
tags: [free, outdoor, family]
images: [city-park.svg]
sourceName: Hasenheide parkrun
sourceUrl: https://www.parkrun.com.de/hasenheide/
publishedAt: 2027-01-10
