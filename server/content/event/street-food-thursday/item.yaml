category: market
district: friedrichshain-kreuzberg
lat: 52.50207
lng: 13.43179
address: Eisenbahnstraße 42–43, 10997 Berlin
openingHours: Th 17:00-22:00; PH off
tags: [free, indoor]
images: [noodle-bowl.svg]
linkedPlaceIds: [markthalle-neun]
sourceName: Markthalle Neun
sourceUrl: https://markthalleneun.de/
publishedAt: 2027-01-10
