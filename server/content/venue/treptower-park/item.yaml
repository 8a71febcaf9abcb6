category: sports_outdoor
subcategory: park
district: treptow-koepenick
lat: 52.49028
lng: 13.47
address: Puschkinallee, 12435 Berlin
openingHours: 24/7
tags: [free, outdoor, family]
images: [canal-bank.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q666937
publishedAt: 2027-01-10
