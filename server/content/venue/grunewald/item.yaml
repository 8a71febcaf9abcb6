category: sports_outdoor
subcategory: forest
district: charlottenburg-wilmersdorf
lat: 52.47833
lng: 13.19667
address: Havelchaussee 61, 14193 Berlin
tags: [free, outdoor, family]
images: [forest.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q833787
publishedAt: 2027-01-10
