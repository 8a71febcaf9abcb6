category: food_drink
subcategory: market_hall
district: friedrichshain-kreuzberg
lat: 52.50217
lng: 13.43149
address: Eisenbahnstraße 42–43, 10997 Berlin
tags: [indoor, family]
images: [bread-and-cheese.svg]
sourceName: Markthalle Neun
sourceUrl: https://markthalleneun.de/
publishedAt: 2027-01-10
