category: food_drink
subcategory: restaurant
district: friedrichshain-kreuzberg
lat: 52.50415
lng: 13.41775
address: Leuschnerdamm 25, 10999 Berlin
openingHours: Tu-Su 17:00-24:00
tags: [indoor]
images: [dinner-table.svg]
sourceName: Henne
sourceUrl: https://www.henne-berlin.de
publishedAt: 2027-01-10
