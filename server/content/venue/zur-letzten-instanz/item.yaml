category: food_drink
subcategory: restaurant
district: mitte
lat: 52.51745
lng: 13.41378
address: Waisenstraße 14–16, 10179 Berlin
tags: [indoor]
images: [old-town-lane.svg]
sourceName: Zur Letzten Instanz
sourceUrl: http://www.zurletzteninstanz.de
publishedAt: 2027-01-10
