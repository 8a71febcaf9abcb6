category: food_drink
subcategory: street_food
district: pankow
lat: 52.54049
lng: 13.41218
address: Schönhauser Allee 44b, 10435 Berlin
tags: [outdoor, family]
images: [viaduct-kiosk.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q879342
publishedAt: 2027-01-10
