category: historic_place
subcategory: landmark
district: spandau
lat: 52.54096
lng: 13.21259
address: Am Juliusturm 64, 13599 Berlin
tags: [indoor, outdoor, family]
images: [spandau-citadel.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q206211
publishedAt: 2027-01-10
