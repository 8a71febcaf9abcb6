category: historic_place
subcategory: landmark
district: mitte
lat: 52.52508
lng: 13.36939
address: Europaplatz 1, 10557 Berlin
openingHours: 24/7
tags: [free, indoor]
images: [central-station.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q1097
publishedAt: 2027-01-10
