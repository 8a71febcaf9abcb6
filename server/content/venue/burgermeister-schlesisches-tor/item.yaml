category: food_drink
subcategory: street_food
district: friedrichshain-kreuzberg
lat: 52.50112
lng: 13.44246
address: Oberbaumstraße 8, 10997 Berlin
openingHours: Mo-Th 11:00-03:00, Fr 11:00-04:00, Sa 12:00-04:00, Su 12:00-03:00
tags: [outdoor]
images: [elevated-railway.svg]
sourceName: Burgermeister
sourceUrl: https://burgermeister.com/
publishedAt: 2027-01-10
