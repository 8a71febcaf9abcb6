category: food_drink
subcategory: restaurant
district: marzahn-hellersdorf
lat: 52.54352
lng: 13.56114
address: Alt-Marzahn 49, 12685 Berlin
openingHours: Mo-Th 12:00-22:00; Fr,Sa 12:00-24:00; Su 12:00-21:00
tags: [indoor, family]
images: [village-green.svg]
sourceName: Marzahner Krug
sourceUrl: https://www.marzahnerkrug.de/
publishedAt: 2027-01-10
