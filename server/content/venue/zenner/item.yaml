category: food_drink
subcategory: beer_garden
district: treptow-koepenick
lat: 52.48752
lng: 13.47772
address: Alt-Treptow 15, 12435 Berlin
tags: [outdoor, family]
images: [riverside-club.svg]
sourceName: Zenner
sourceUrl: https://www.zenner.berlin/garten/
publishedAt: 2027-01-10
