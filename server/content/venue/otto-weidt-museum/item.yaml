category: historic_place
subcategory: memorial
district: mitte
lat: 52.52429
lng: 13.40219
address: Rosenthaler Straße 39, 10178 Berlin
openingHours: Mo-Fr 09:00-18:00; Sa-Su,PH 10:00-18:00; Dec 24 off
tags: [free, indoor]
images: [weidt-workshop.svg]
sourceName: Museum Blindenwerkstatt Otto Weidt
sourceUrl: https://www.museum-blindenwerkstatt.de/
publishedAt: 2027-01-10
