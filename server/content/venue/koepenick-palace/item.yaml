category: historic_place
subcategory: palace
district: treptow-koepenick
lat: 52.44389
lng: 13.57278
address: Schlossinsel 1, 12557 Berlin
tags: [indoor, outdoor]
images: [koepenick-palace.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q563805
publishedAt: 2027-01-10
