category: neighbourhood
subcategory: leafy
district: steglitz-zehlendorf
lat: 52.4587
lng: 13.2866
address: Königin-Luise-Straße, 14195 Berlin
tags: [free, outdoor, family]
images: [villa-avenue.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q1244208
publishedAt: 2027-01-10
