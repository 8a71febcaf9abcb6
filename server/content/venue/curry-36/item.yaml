category: food_drink
subcategory: street_food
district: friedrichshain-kreuzberg
lat: 52.49349
lng: 13.38769
address: Mehringdamm 36, 10961 Berlin
openingHours: Mo-Su 09:00-05:00
tags: [outdoor]
images: [currywurst.svg]
sourceName: Curry 36
sourceUrl: https://curry36.de/mehringdamm/
publishedAt: 2027-01-10
