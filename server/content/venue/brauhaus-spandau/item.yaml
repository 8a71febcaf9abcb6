category: food_drink
subcategory: beer_garden
district: spandau
lat: 52.54062
lng: 13.20661
address: Neuendorfer Straße 1, 13585 Berlin
openingHours: Su-Th 10:00-23:00; Fr-Sa 10:00-24:00
tags: [indoor, outdoor, family]
images: [brewery.svg]
sourceName: Brauhaus Spandau
sourceUrl: https://www.brauhaus-spandau.de/
publishedAt: 2027-01-10
