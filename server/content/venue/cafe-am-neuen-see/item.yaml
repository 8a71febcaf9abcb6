category: food_drink
subcategory: cafe
district: mitte
lat: 52.51037
lng: 13.34445
address: Lichtensteinallee 2, 10787 Berlin
tags: [indoor, outdoor, family]
images: [kayak.svg]
sourceName: Café am Neuen See
sourceUrl: http://www.cafe-am-neuen-see.de/
publishedAt: 2027-01-10
