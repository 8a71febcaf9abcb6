category: sport
district: mitte
lat: 52.5153
lng: 13.364
address: Straße des 17. Juni, 10557 Berlin
startsAt: 2027-09-26
endsAt: 2027-09-26
tags: [free, outdoor, family]
images: [marathon.svg]
linkedPlaceIds: [tiergarten, brandenburg-gate]
sourceName: BMW Berlin-Marathon
sourceUrl: https://www.bmw-berlin-marathon.com
publishedAt: 2027-01-10
