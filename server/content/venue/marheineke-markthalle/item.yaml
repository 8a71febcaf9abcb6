category: food_drink
subcategory: market_hall
district: friedrichshain-kreuzberg
lat: 52.48929
lng: 13.39469
address: Marheinekeplatz 15, 10961 Berlin
openingHours: Mo-Fr 08:00-20:00; Sa 08:00-18:00; PH off
tags: [indoor, family]
images: [weekly-market.svg]
sourceName: Marheineke Markthalle
sourceUrl: https://meine-markthalle.de/
publishedAt: 2027-01-10
