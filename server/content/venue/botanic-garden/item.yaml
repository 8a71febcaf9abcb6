category: sports_outdoor
subcategory: park
district: steglitz-zehlendorf
lat: 52.455
lng: 13.3036
address: Königin-Luise-Straße 6–8, 14195 Berlin
tags: [outdoor, indoor, family]
images: [greenhouse.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q163255
publishedAt: 2027-01-10
