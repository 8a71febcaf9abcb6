category: neighbourhood
subcategory: leafy
district: reinickendorf
lat: 52.6207
lng: 13.3574
address: Alt-Lübars, 13469 Berlin
tags: [free, outdoor, family]
images: [village-green.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q1244482
publishedAt: 2027-01-10
