category: food_drink
subcategory: market_hall
district: mitte
lat: 52.52783
lng: 13.33859
address: Arminiusstraße 2–4, 10551 Berlin
openingHours: Mo-Sa 08:00-22:00; PH off
tags: [indoor]
images: [market-hall.svg]
sourceName: Arminiusmarkthalle
sourceUrl: https://arminiusmarkthalle.com/
publishedAt: 2027-01-10
