category: food_drink
subcategory: restaurant
district: friedrichshain-kreuzberg
lat: 52.49865
lng: 13.43161
address: Spreewaldplatz 5, 10999 Berlin
openingHours: We-Mo 15:00-23:00
tags: [indoor]
images: [noodle-bowl.svg]
sourceName: Wen Cheng
sourceUrl: https://www.wenchengnoodles.com
publishedAt: 2027-01-10
