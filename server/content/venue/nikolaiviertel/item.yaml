category: neighbourhood
subcategory: old_town
district: mitte
lat: 52.51655
lng: 13.4066
address: Propststraße, 10178 Berlin
tags: [free, outdoor]
images: [nikolai-church.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q679052
publishedAt: 2027-01-10
