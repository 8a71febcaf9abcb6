category: food_drink
subcategory: cafe
district: charlottenburg-wilmersdorf
lat: 52.50556
lng: 13.32416
address: Kantstraße 148, 10623 Berlin
tags: [indoor]
images: [coffee-and-cake.svg]
sourceName: Schwarzes Café
sourceUrl: https://www.schwarzescafe-berlin.de/
publishedAt: 2027-01-10
