category: historic_place
subcategory: landmark
district: charlottenburg-wilmersdorf
lat: 52.50506
lng: 13.27818
address: Messedamm 22, 14055 Berlin
tags: [outdoor]
images: [radio-tower.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q699724
publishedAt: 2027-01-10
