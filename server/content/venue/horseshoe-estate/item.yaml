category: historic_place
subcategory: landmark
district: neukoelln
lat: 52.44833
lng: 13.45
address: Fritz-Reuter-Allee 44, 12359 Berlin
openingHours: 24/7
tags: [free, outdoor]
images: [horseshoe-estate.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q19094
publishedAt: 2027-01-10
