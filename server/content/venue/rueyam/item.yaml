category: food_drink
subcategory: street_food
district: tempelhof-schoeneberg
lat: 52.48454
lng: 13.35241
address: Hauptstraße 36, 10827 Berlin
openingHours: Mo-Su 11:00-24:00
tags: [indoor]
images: [doner-kebab.svg]
sourceName: Rüyam Gemüse Kebab
sourceUrl: https://rueyamdoener.de/
publishedAt: 2027-01-10
