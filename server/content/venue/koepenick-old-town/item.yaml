category: neighbourhood
subcategory: old_town
district: treptow-koepenick
lat: 52.4466
lng: 13.5756
address: Alt-Köpenick, 12555 Berlin
tags: [free, outdoor, family]
images: [koepenick-town-hall.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q2320042
publishedAt: 2027-01-10
